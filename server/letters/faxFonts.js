import { fileURLToPath } from 'node:url';

import { openSync } from 'fontkit';

function openFont(fileName) {
  return openSync(fileURLToPath(new URL(`fonts/${fileName}`, import.meta.url)));
}

/** Both weights cover the same characters. */
export const FAX_FONTS = {
  regular: openFont('PublicSans-Regular.ttf'),
  bold: openFont('PublicSans-Bold.ttf'),
};

const graphemeSegmenter = new Intl.Segmenter('en');

function isPrintable(character) {
  return (
    character === '\n' ||
    FAX_FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0))
  );
}

// The fonts position one combining accent correctly; two would overlap.
function decomposeIfMissing(character) {
  const decomposed = character.normalize('NFD');
  return !isPrintable(character) && decomposed.length === 2
    ? decomposed
    : character;
}

/**
 * Rewrites `text` with code points that the fonts have and that look the same:
 * plain spaces and hyphens, and a letter plus accent for a missing composed form.
 */
export function normalizeForPrint(text) {
  return text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\u2028\u2029]/g, '\n')
    .replace(/[\t\p{Space_Separator}]/gu, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/\P{ASCII}/gu, decomposeIfMissing);
}

/** Lists the distinct characters of `text`, as a reader sees them, that a fax cannot print. */
export function findUnprintableCharacters(text) {
  const graphemes = new Set(
    Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment),
  );
  return [...graphemes].filter(
    grapheme => ![...normalizeForPrint(grapheme)].every(isPrintable),
  );
}

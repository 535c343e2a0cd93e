/* eslint-disable no-misleading-character-class -- combining accents are matched singly on purpose */
import { formatList } from './text.js';

// The coverage of server/letters/fonts; a test compares the two.
const FONT_RANGES =
  '\u0020-\u007e\u00a0-\u0131\u0134-\u0148\u014a-\u017e\u018f\u0192' +
  '\u01a0\u01a1\u01af\u01b0\u01d4\u01ea\u01eb\u01fa-\u021b\u0237\u0259' +
  '\u02bb\u02bc\u02c6\u02c7\u02d8-\u02dd\u0300-\u0304\u0306-\u030c\u030f' +
  '\u0311\u0312\u031b\u0323\u0326-\u0328\u03c0\u1e0c\u1e0d\u1e24\u1e25' +
  '\u1e44\u1e45\u1e5a\u1e5b\u1e62\u1e63\u1e6c\u1e6d\u1e80-\u1e85' +
  '\u1e92\u1e93\u1ea0-\u1ef9\u2013\u2014\u2018-\u201a\u201c-\u201e' +
  '\u2020-\u2022\u2026\u2030\u2039\u203a\u2044\u2070\u2074-\u2079\u20a1' +
  '\u20a3\u20a4\u20a6\u20a9\u20ab\u20ac\u20b9\u20ba\u2113\u2116\u2117\u2120' +
  '\u2122\u2126\u2153\u2154\u215b-\u215e\u2202\u2205\u2206\u220f' +
  '\u2211\u2212\u2215\u2219\u221a\u221e\u222b\u2248\u2260\u2264\u2265\u25ca' +
  '\ufb01\ufb02';

const UNPRINTABLE_PATTERN = new RegExp(`[^\n${FONT_RANGES}]+`, 'g');
// Soft hyphens, zero-width spaces and direction marks. Joiners are kept, since
// they belong to the emoji that a message quotes.
const INVISIBLE_PATTERN =
  /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
const SPACE_PATTERN = /[\t\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
const LONE_JOINER_PATTERN = new RegExp(
  `(^|[\n${FONT_RANGES}])(?:\u200d|\ufe0e|\ufe0f)+`,
  'g',
);

const MAX_QUOTE_COUNT = 3;
const MAX_QUOTE_LENGTH = 12;

// The fonts position one combining accent correctly; two would overlap.
function decomposeSingleAccents(text) {
  return Array.from(text, character => {
    const decomposed = character.normalize('NFD');
    return decomposed.length === 2 && !decomposed.match(UNPRINTABLE_PATTERN)
      ? decomposed
      : character;
  }).join('');
}

/**
 * Rewrites `text` with code points that the fonts have and that look the same:
 * plain spaces and hyphens, and a letter plus accent for a missing composed form.
 */
export function normalizeForPrint(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_PATTERN, ' ')
    .replace(/[\u2028\u2029]/g, '\n')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(LONE_JOINER_PATTERN, '$1')
    .replace(UNPRINTABLE_PATTERN, decomposeSingleAccents);
}

/** Lists the distinct runs of characters in `text` that a fax cannot print. */
export function findUnprintableText(text) {
  return [...new Set(normalizeForPrint(text).match(UNPRINTABLE_PATTERN))];
}

function quoteText(text) {
  const excerpt = [...text].slice(0, MAX_QUOTE_LENGTH).join('');
  return excerpt === text ? `“${text}”` : `“${excerpt}…”`;
}

/** Returns a message that names what a fax cannot print in `text`, or null. */
export function findFaxTextError(text, advice = 'Remove or replace that.') {
  const runs = findUnprintableText(text);
  if (runs.length === 0) {
    return null;
  }
  const quotes = runs.slice(0, MAX_QUOTE_COUNT).map(quoteText);
  if (runs.length > quotes.length) {
    quotes.push(`${runs.length - quotes.length} more`);
  }
  return `A fax can't print ${formatList(quotes)}. ${advice}`;
}

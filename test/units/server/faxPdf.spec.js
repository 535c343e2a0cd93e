import {
  findUnprintableText,
  normalizeForPrint,
} from '@townbell/common/faxText.js';
import fc from 'fast-check';

import { FAX_FONTS } from '../../../server/letters/faxFonts.js';
import { renderFaxPdf } from '../../../server/letters/faxPdf.js';
import { readPdfPages } from '../../support/pdf.js';

const MISSING_GLYPH_ID = 0;

async function renderPages(text) {
  const pdf = await renderFaxPdf('+12025550120', {
    text,
    subject: 'Lead pipes',
    senderName: 'José Peña',
    recipient: { name: 'Priya Raman', chamber: 'house' },
    date: new Date('2027-01-09T02:00:00Z'),
  });
  return readPdfPages(pdf);
}

test('a fax has a letterhead, the date in Washington and an inside address', async () => {
  const [page] = await renderPages('Please vote no.');

  expect(page.split('\n')).toEqual([
    'José Peña',
    'January 8, 2027',
    'The Honorable Priya Raman',
    'U.S. House of Representatives',
    'By fax: (202) 555-0120',
    'Re: Lead pipes',
    'Please vote no.',
    'Page 1 of 1 · From José Peña via Townbell',
  ]);
});

test('a long letter keeps every word across its pages', async () => {
  const words = Array.from({ length: 600 }, (_, index) => `word${index}`);

  const pages = await renderPages(words.join(' '));

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
});

test.each(Object.keys(FAX_FONTS))(
  'a character is accepted exactly when the %s font can print it',
  fontName => {
    const hasGlyph = character =>
      character === '\n' ||
      FAX_FONTS[fontName].hasGlyphForCodePoint(character.codePointAt(0));
    const characters = Array.from({ length: 0x10000 - 0x20 }, (_, index) =>
      String.fromCodePoint(0x20 + index),
    );

    const mismatches = characters.filter(
      character =>
        (findUnprintableText(character).length === 0) !==
        [...normalizeForPrint(character)].every(hasGlyph),
    );

    expect(mismatches).toEqual([]);
  },
);

test.each([
  ['Nguyễn, Zhǎng, Kaʻahumanu, Łukasz', []],
  ['Nguyễn'.normalize('NFD'), []],
  ['“5\u202fpm”\t— non\u2011stop\u200b', []],
  ['Townbell™\ufe0f', []],
  ['Go 👨‍👩‍👧 王 王', ['👨‍👩‍👧', '王']],
])('findUnprintableText(%j) returns %j', (text, expected) => {
  expect(findUnprintableText(text)).toEqual(expected);
});

test('text with no reported character has a glyph for everything', () => {
  const character = fc
    .oneof(
      fc.integer({ min: 0x20, max: 0x36f }),
      fc.integer({ min: 0x1e00, max: 0x2027 }),
    )
    .map(codePoint => String.fromCodePoint(codePoint));

  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 4 }), text => {
      fc.pre(findUnprintableText(text).length === 0);
      const { glyphs } = FAX_FONTS.regular.layout(normalizeForPrint(text));
      expect(glyphs.map(glyph => glyph.id)).not.toContain(MISSING_GLYPH_ID);
    }),
    { numRuns: 500 },
  );
});

import fc from 'fast-check';

import {
  FAX_FONTS,
  findUnprintableCharacters,
  normalizeForPrint,
} from '../../../server/letters/faxFonts.js';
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

test('both font weights cover the same characters', () => {
  expect(FAX_FONTS.bold.characterSet).toEqual(FAX_FONTS.regular.characterSet);
});

test.each([
  ['Nguyễn, Zhǎng, Kaʻahumanu, Łukasz', []],
  ['Nguyễn'.normalize('NFD'), []],
  ['“5\u202fpm”\t— non\u2011stop\u200b', []],
  ['Go 👨‍👩‍👧 王 王', ['👨‍👩‍👧', '王']],
])('findUnprintableCharacters(%j) returns %j', (text, expected) => {
  expect(findUnprintableCharacters(text)).toEqual(expected);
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
      fc.pre(findUnprintableCharacters(text).length === 0);
      const { glyphs } = FAX_FONTS.regular.layout(normalizeForPrint(text));
      expect(glyphs.map(glyph => glyph.id)).not.toContain(MISSING_GLYPH_ID);
    }),
    { numRuns: 500 },
  );
});

import { formatPhoneNumber } from '@townbell/common/officials.js';
import { websiteSchema } from '@townbell/common/schemas/fields.js';
import {
  handleSchema,
  phoneSchema,
} from '@townbell/common/schemas/officials.js';
import fc from 'fast-check';

const digitsArbitrary = fc.stringMatching(/^[2-9]\d\d[2-9]\d{6}$/);

test('field case: office number 612-5550100 is stored as +16125550100', () => {
  expect(phoneSchema.parse('612-5550100')).toBe('+16125550100');
});

test('punctuation never changes a phone number', () => {
  fc.assert(
    fc.property(
      digitsArbitrary,
      fc.constantFrom('', '1', '+1 ', '1-', '('),
      fc.constantFrom('', ' ', '-', '.', ') ', '\u2011', '\u00a0'),
      (digits, prefix, separator) => {
        const groups = [
          digits.slice(0, 3),
          digits.slice(3, 6),
          digits.slice(6),
        ];
        expect(phoneSchema.parse(prefix + groups.join(separator))).toBe(
          `+1${digits}`,
        );
      },
    ),
  );
});

test('a displayed phone number parses back to the stored one', () => {
  fc.assert(
    fc.property(digitsArbitrary, digits => {
      expect(phoneSchema.parse(formatPhoneNumber(`+1${digits}`))).toBe(
        `+1${digits}`,
      );
    }),
  );
});

test.each([
  '555-0100',
  '202-555-0100 x12',
  '+44 20 7946 0000',
  '+4420794600',
  '012-555-0100',
])('%s is not a phone number', text => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});

test.each(['@RepExample', ' RepExample ', 'https://x.com/RepExample?lang=en'])(
  'field case: handle %j is stored without @',
  text => {
    expect(handleSchema.parse(text)).toBe('RepExample');
  },
);

test.each([
  'raman.house.test',
  'http://raman.house.test',
  'HTTPS://Raman.house.test/',
])('website %s becomes an https URL', text => {
  expect(websiteSchema.parse(text)).toBe('https://raman.house.test/');
});

test.each([
  'javascript:alert(1)',
  'hhttps://raman.house.test',
  'raman@house.test',
  'none',
])('%s is not a website', text => {
  expect(websiteSchema.safeParse(text).success).toBe(false);
});

import fc from 'fast-check';

const NESTING_DEPTH = 1000;
const UNKNOWN_ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

function buildNestedValue(wrapValue) {
  return Array.from({ length: NESTING_DEPTH }).reduce(wrapValue, 'x');
}

export const EDGE_CASE_STRINGS = [
  '',
  ' ',
  'a\u0000b',
  '\u0301\u0301\u0301',
  '\ufdfa'.repeat(40),
  '😀'.repeat(40),
  "%_\\'",
  '{constructor}',
  '__proto__',
  'constructor',
  'x'.repeat(6000),
  '-1',
  '99999999999999999999',
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00',
  '2999-12-31T23:59:59.999999-23:59',
  'https://',
  UNKNOWN_ID,
];

export const EDGE_CASE_VALUES = [
  ...EDGE_CASE_STRINGS,
  'a\ud800b',
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  1e308,
  [],
  [null],
  ['a\u0000b'],
  [UNKNOWN_ID, UNKNOWN_ID],
  {},
  { toString: 1, valueOf: 1, length: 2 },
  buildNestedValue(value => [value]),
  buildNestedValue(value => ({ a: value })),
];

export const stringArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASE_STRINGS),
  fc.string({ unit: 'binary' }),
);

export const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASE_VALUES),
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }),
);

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Well-formed cursors whose sort key names no row. */
export const STALE_CURSORS = [
  ...EDGE_CASE_STRINGS,
  'a\ud800b',
  '1999-01-01T00:00:00.000Z',
].map(value => encodeCursor([value, UNKNOWN_ID]));

/** Generates copies of `object` in which some of `keys` have generated values. */
export function createMutationArbitrary(object, keys, arbitrary) {
  if (keys.length === 0) {
    return fc.constant(object);
  }
  return fc
    .dictionary(fc.constantFrom(...keys), arbitrary, { maxKeys: 2 })
    .map(changes => ({ ...object, ...changes }));
}

import { STATES, STATE_CODES, listDistricts } from '@townbell/common/states.js';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { parseDirectoryFile } from '../../../../server/directory/import/files.js';
import { readFixture } from '../../../support/directoryFiles.js';

const FIXTURE_NAMES = [
  'members.csv',
  'offices.csv',
  'zips.csv',
  'zctas.csv',
  'census.txt',
];
const MEMBERS = readFixture('members.csv');
const ZIPS = readFixture('zips.csv');

function parseFile(text, encoding) {
  return parseDirectoryFile('input.csv', Buffer.from(text, encoding));
}

function parseRows(text, encoding) {
  return parseFile(text, encoding).rows.map(({ line, ...row }) => row);
}

function readTable(fileName) {
  return parse(readFixture(fileName), { bom: true, delimiter: [',', '|'] });
}

test('a member keeps the quotes and comma in their name', () => {
  expect(parseRows(MEMBERS)[1]).toEqual({
    bioguideId: 'M900002',
    name: 'Luis "Lou" Marchetti, Jr.',
    lastName: 'Marchetti',
    chamber: 'senate',
    state: 'NY',
    district: null,
    party: 'Republican',
    phone: '+12025550176',
    socialHandle: null,
    website: 'https://marchetti.senate.test/',
    contactFormUrl: null,
  });
});

test('a member without full_name is named by first and last name', () => {
  expect(parseRows(MEMBERS)[3].name).toBe('José Peña');
});

test('a mistyped link is left out with a warning', () => {
  const { rows, warnings } = parseFile(
    MEMBERS.replace('https://raman', 'hhttps://raman'),
  );
  expect(rows[2].website).toBeNull();
  expect(warnings).toEqual([
    expect.stringContaining('input.csv, line 4: invalid url'),
  ]);
});

test('the Census file gives the same rows as a prepared table', () => {
  expect(parseRows(readFixture('census.txt'))).toEqual(parseRows(ZIPS));
});

test('the Census file of a later Congress is recognized', () => {
  const text = readFixture('census.txt').replaceAll('CD119', 'CD120');
  expect(parseRows(text)).toEqual(parseRows(ZIPS));
});

test('a table without shares gives null shares', () => {
  expect(parseRows(readFixture('zctas.csv'))).toEqual(
    parseRows(ZIPS).map(row => ({ ...row, share: null })),
  );
});

test('field case: a ZIP saved as 1223 is read as 01223', () => {
  expect(parseRows(ZIPS.replace('01223', '1223'))[0].zip).toBe('01223');
});

test.each([
  ['01223,', '"=""01223""",'],
  ['10001,', '"10,001",'],
  ['NY,12', 'New York,12.0'],
  ['NY,12', 'ny,1.2E+01'],
  ['VT,0', 'VT,1'],
  ['VT,0', 'VT,At-Large'],
  ['DC,0', 'DC,98'],
  ['0.93', '"0,93"'],
  ['0.93', '93%'],
])('%s may be written %s', (original, variant) => {
  expect(parseRows(ZIPS.replace(original, variant))).toEqual(parseRows(ZIPS));
});

test('UTF-16 with a byte order mark is read', () => {
  expect(parseRows(`\ufeff${MEMBERS}`, 'utf16le')).toEqual(parseRows(MEMBERS));
});

test('a legacy encoding is refused instead of garbling a name', () => {
  expect(() => parseFile(MEMBERS, 'latin1')).toThrow(
    'line 5: the text is not UTF-8',
  );
});

test.each([
  [
    'line 4: invalid district "27". New York has districts 1 to 26.',
    ZIPS.replace('NY,12', 'NY,27'),
  ],
  ['line 4: invalid state "XX"', ZIPS.replace('NY', 'XX')],
  ['line 4: invalid zip "1.00E+04"', ZIPS.replace('10001', '1.00E+04')],
  ['line 6: invalid share "93"', ZIPS.replace('0.93', '93')],
  ['line 6: expected 4 cells, found 5', ZIPS.replace('0.93', '0,93')],
  ['line 8: expected 4 cells, found 3', `${ZIPS}43125,OH,1`],
  ['line 8: too many rows for ZIP 10001 in NY-12', `${ZIPS}10001,NY,12,0.5`],
  ['line 4: invalid CSV', ZIPS.replace('10001', '"10001')],
  [
    'line 4: invalid phone "555-0119"',
    MEMBERS.replace('202-555-0119', '555-0119'),
  ],
  [
    'line 4: too many rows for member O900001',
    MEMBERS.replace('R900003', 'O900001'),
  ],
  [
    'line 5: too many rows for house seat NY-12',
    MEMBERS.replace('VT,0', 'NY,12'),
  ],
  [
    'line 4: too many rows for senate seat NY',
    MEMBERS.replace('rep,NY,12', 'sen,NY,'),
  ],
  [
    'line 2: invalid GEOID_CD119_20 "9901"',
    readFixture('census.txt').replace('2501', '9901'),
  ],
])('reports input.csv, %s', (message, text) => {
  expect(() => parseFile(text)).toThrow(`input.csv, ${message}`);
});

test.each(['\n', '\r\n'])(
  '%j inside a quoted cell counts as one line',
  lineEnding => {
    const lines = [
      'zip,state,district,note',
      '10001,NY,12,"two',
      'lines"',
      '',
      '10002,XX,10,',
    ];
    expect(() => parseFile(lines.join(lineEnding))).toThrow(
      'line 5: invalid state',
    );
  },
);

test.each([
  ['no known header', ''],
  ['the header lacks state', 'zip,district\n10001,12'],
  [
    'the header has both "cd118" and "cd119"',
    'zip,state,cd118,cd119\n10001,NY,10,12',
  ],
  ['no rows below the header', 'zip,state,district\n'],
])('reports input.csv: %s', (message, text) => {
  expect(() => parseFile(text)).toThrow(`input.csv: ${message}`);
});

test.each(FIXTURE_NAMES)(
  '%s gives the same rows however a spreadsheet saves it',
  fileName => {
    const table = readTable(fileName);
    const indexes = [...table[0].keys()];
    const expectedRows = parseRows(readFixture(fileName));
    fc.assert(
      fc.property(
        fc.shuffledSubarray(indexes, { minLength: indexes.length }),
        fc.array(fc.constantFrom(['Congress, exported'], ['', '']), {
          maxLength: 3,
        }),
        fc.record({
          delimiter: fc.constantFrom(',', ';', '\t', '|'),
          record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
          bom: fc.boolean(),
          quoted: fc.boolean(),
          eof: fc.boolean(),
        }),
        (columnOrder, titleRows, options) => {
          const rows = table.map(cells =>
            columnOrder.map(index => cells[index].replace(/^0+(?=\d+$)/, '')),
          );
          const text = stringify([...titleRows, ...rows], { ...options });
          expect(parseRows(text)).toEqual(expectedRows);
        },
      ),
    );
  },
);

test('every seat survives the Census GEOID encoding', () => {
  const seats = STATE_CODES.flatMap(state =>
    listDistricts(state).map(district => ({ state, district })),
  );
  const lines = seats.map(
    ({ state, district }) =>
      `${STATES[state].fips}${String(district).padStart(2, '0')}|10001|1|1`,
  );
  const header =
    'GEOID_CD119_20|GEOID_ZCTA5_20|AREALAND_ZCTA5_20|AREALAND_PART';
  expect(parseRows([header, ...lines].join('\n'))).toMatchObject(seats);
});

test.each(FIXTURE_NAMES)(
  'a corrupted %s never throws an unexpected error',
  fileName => {
    const text = readFixture(fileName);
    function getErrorName(corruptedText) {
      try {
        parseFile(corruptedText);
        return null;
      } catch (error) {
        return error.name;
      }
    }
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(12),
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.stringMatching(/^[\d",|\n.eE+-]{0,4}$/),
        ),
        (offset, removedLength, insertion) => {
          const corruptedText =
            text.slice(0, offset) +
            insertion +
            text.slice(offset + removedLength);
          expect([null, 'OperatorError']).toContain(
            getErrorName(corruptedText),
          );
        },
      ),
      { numRuns: 200 },
    );
  },
);

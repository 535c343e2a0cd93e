import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { readDirectoryFiles } from '../../../server/directory/import/files.js';
import { OperatorError } from '../../../server/platform/errors.js';
import { readFixture } from '../../support/directoryFiles.js';
import { importTexts } from '../../support/directoryImport.js';
import { setUpTestServer } from '../../support/testServer.js';
import { EDGE_CASE_STRINGS } from './arbitraries.js';

const server = setUpTestServer();

beforeAll(() =>
  importTexts(
    server,
    ['members.csv', 'offices.csv', 'zips.csv'].map(readFixture),
  ),
);

/** Resolves to the error that an operator would see with a stack trace, or null. */
async function findUnexpectedError(contents) {
  try {
    await importTexts(server, [contents], { isDryRun: true });
    return null;
  } catch (error) {
    return error instanceof OperatorError ? null : error;
  }
}

test('a file over 32 MB is refused', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'townbell-'));
  const path = join(directory, 'zips.csv');
  await writeFile(path, Buffer.alloc(32 * 2 ** 20 + 1));

  const result = readDirectoryFiles([path]).finally(() =>
    rm(directory, { recursive: true }),
  );

  await expect(result).rejects.toThrow('larger than the limit of 32 MB');
});

describe.each([
  ['members.csv', ','],
  ['offices.csv', ','],
  ['zips.csv', ','],
  ['zctas.csv', ','],
  ['census.txt', '|'],
])('%s', (fileName, delimiter) => {
  const bytes = Buffer.from(readFixture(fileName));

  test('an edge case in any column is imported or refused with a cause', async () => {
    const [header, firstRow, ...otherRows] = parse(bytes, {
      delimiter,
      bom: true,
    });

    for (const columnIndex of header.keys()) {
      for (const value of EDGE_CASE_STRINGS) {
        const rows = [header, firstRow.with(columnIndex, value), ...otherRows];
        expect(
          await findUnexpectedError(stringify(rows, { delimiter })),
        ).toBeNull();
      }
    }
  });

  test('random bytes at any offset are imported or refused with a cause', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(bytes.length),
        fc.nat(20),
        fc.uint8Array(),
        async (offset, removedCount, insertedBytes) => {
          const contents = Buffer.concat([
            bytes.subarray(0, offset),
            insertedBytes,
            bytes.subarray(offset + removedCount),
          ]);
          expect(await findUnexpectedError(contents)).toBeNull();
        },
      ),
    ));
});

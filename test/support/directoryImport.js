import { parseDirectoryFile } from '../../server/directory/import/files.js';
import { sql } from '../../server/platform/database.js';
import { importDirectory } from '../../server/workflows/directoryImport.js';

/** Imports file contents into a test server and returns the report. */
export async function importTexts(server, texts, options) {
  const files = texts.map(text =>
    parseDirectoryFile('input.csv', Buffer.from(text)),
  );
  const filesByKind = Object.fromEntries(files.map(file => [file.kind, file]));
  return importDirectory(server.context, filesByKind, options);
}

export async function clearDirectory({ database }) {
  await database.query(sql`DELETE FROM district_offices`);
  await database.query(sql`DELETE FROM officials`);
  await database.query(sql`DELETE FROM district_zips`);
  await database.query(sql`DELETE FROM directory_sources`);
}

/** Returns every stored directory row, for before and after comparisons. */
export function dumpDirectory({ database }) {
  return Promise.all([
    database.query(sql`SELECT * FROM officials ORDER BY id`),
    database.query(sql`SELECT * FROM district_offices ORDER BY id`),
    database.query(
      sql`SELECT * FROM district_zips ORDER BY zip, state, district`,
    ),
    database.query(sql`SELECT * FROM directory_sources ORDER BY kind`),
  ]);
}

import { readFile, stat } from 'node:fs/promises';

import { OperatorError } from '../../platform/errors.js';
import { findConflicts, removeDuplicateRows } from './conflicts.js';
import { findHeader } from './headers.js';
import { formatProblem, requireNoProblems } from './problems.js';
import { readRecords } from './records.js';

const MAX_FILE_MEGABYTES = 32;
const MAX_QUOTED_LENGTH = 80;

/** Returns the record's `row`, or the `problems` of its cells. */
function parseRecord({ line, cells }, { format, columns }) {
  const result = format.rowSchema.safeParse(cells);
  if (result.success) {
    return { row: { line, ...result.data }, problems: [] };
  }
  const problems = result.error.issues.map(({ path: [field], message }) => {
    const { heading } = columns.find(column => column.field === field);
    const value = JSON.stringify(cells[field].slice(0, MAX_QUOTED_LENGTH));
    return { line, field, message: `invalid ${heading} ${value}. ${message}` };
  });
  return { problems };
}

/** Like parseRecord, but blanks invalid discardable cells and returns `warnings`. */
function parseRecordLeniently(record, header) {
  const result = parseRecord(record, header);
  const warnings = result.problems.filter(problem =>
    header.format.discardableFields?.includes(problem.field),
  );
  if (warnings.length === 0) {
    return { ...result, warnings };
  }
  const blankCells = Object.fromEntries(
    warnings.map(({ field }) => [field, '']),
  );
  const cells = { ...record.cells, ...blankCells };
  return { ...parseRecord({ ...record, cells }, header), warnings };
}

/**
 * Returns `{ path, kind, rows, warnings }`; each row has its `line`. Throws an
 * OperatorError that names the line and cause of each bad row.
 */
export function parseDirectoryFile(path, bytes) {
  const header = findHeader(path, bytes);
  const { kind, isIgnoredRecord, isIgnoredRow } = header.format;
  const results = readRecords(path, bytes, header)
    .filter(record => !isIgnoredRecord?.(record.cells))
    .map(record => parseRecordLeniently(record, header));
  requireNoProblems(
    path,
    results.flatMap(result => result.problems),
  );

  const rows = removeDuplicateRows(
    results.map(result => result.row).filter(row => !isIgnoredRow?.(row)),
  );
  if (rows.length === 0) {
    throw new OperatorError(`${path}: no rows below the header.`);
  }
  requireNoProblems(path, findConflicts(kind, rows));

  const warnings = results
    .flatMap(result => result.warnings)
    .map(warning => `${formatProblem(path, warning)} It was left out.`);
  return { path, kind, rows, warnings };
}

async function readBytes(path) {
  const throwReadError = error => {
    throw new OperatorError(`${path}: cannot read the file (${error.code}).`);
  };
  const stats = await stat(path).catch(throwReadError);
  if (!stats.isFile()) {
    throw new OperatorError(`${path}: not a regular file.`);
  }
  if (stats.size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new OperatorError(
      `${path}: larger than the limit of ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  return readFile(path).catch(throwReadError);
}

/** Parses at most one file of each kind into `{ members, offices, zips }`. */
export async function readDirectoryFiles(paths) {
  const filesByKind = {};
  for (const path of paths) {
    const file = parseDirectoryFile(path, await readBytes(path));
    if (filesByKind[file.kind]) {
      const contents =
        file.kind === 'zips' ? 'ZIP tables' : `lists of ${file.kind}`;
      throw new OperatorError(
        `${filesByKind[file.kind].path} and ${path} are both ${contents}, and one would replace the other. Import only one.`,
      );
    }
    filesByKind[file.kind] = file;
  }
  return filesByKind;
}

import { parse } from 'csv-parse/sync';

import { OperatorError } from '../../platform/errors.js';
import { MEMBERS_FORMAT, OFFICES_FORMAT } from './officialFormats.js';
import { CENSUS_FORMAT, ZIP_TABLE_FORMAT } from './zipFormats.js';

/**
 * A format has:
 * - kind: 'members', 'offices' or 'zips'
 * - requiredColumns, optionalColumns: a pattern of the normalized heading by field
 * - headerExample: the required headings, for error messages
 * - rowSchema: parses a record's cells, by field, into a row
 * - discardableFields: an invalid value in these is a warning, not an error
 * - isIgnoredRecord(cells), isIgnoredRow(row): filters before and after parsing
 */
const FORMATS = [
  MEMBERS_FORMAT,
  OFFICES_FORMAT,
  CENSUS_FORMAT,
  ZIP_TABLE_FORMAT,
];
const DELIMITERS = [',', ';', '\t', '|'];
// A spreadsheet may have a title and notes above the header.
const MAX_HEADER_LINE = 20;

export const CSV_OPTIONS = {
  bom: true,
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

function normalizeHeading(heading) {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findFormat(headings) {
  const names = headings.map(normalizeHeading);
  return FORMATS.find(format =>
    Object.values(format.requiredColumns).every(pattern =>
      names.some(name => pattern.test(name)),
    ),
  );
}

function locateColumns(path, format, headings) {
  const patterns = { ...format.requiredColumns, ...format.optionalColumns };
  return Object.entries(patterns).flatMap(([field, pattern]) => {
    const columns = headings
      .map((heading, index) => ({ field, heading: heading.trim(), index }))
      .filter(column => pattern.test(normalizeHeading(column.heading)));
    if (columns.length > 1) {
      throw new OperatorError(
        `${path}: the header has both "${columns[0].heading}" and "${columns[1].heading}". Remove one.`,
      );
    }
    return columns;
  });
}

/** Recognizes a file by its header. Columns are `{ field, heading, index }`. */
export function findHeader(path, bytes) {
  for (const delimiter of DELIMITERS) {
    const records = parse(bytes, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_LINE,
      skip_records_with_error: true,
    });
    for (const { record: headings, info } of records) {
      const format = findFormat(headings);
      if (format) {
        return {
          format,
          delimiter,
          headings,
          recordNumber: info.records,
          columns: locateColumns(path, format, headings),
        };
      }
    }
  }
  throw new OperatorError(
    [
      `${path}: no known header. Expected a CSV file with one of these sets of columns:`,
      ...FORMATS.map(format => `  ${format.headerExample}`),
    ].join('\n'),
  );
}

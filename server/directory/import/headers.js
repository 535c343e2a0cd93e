import { formatList } from '@townbell/common/text.js';
import { parse } from 'csv-parse/sync';

import { OperatorError } from '../../platform/errors.js';
import { MEMBERS_FORMAT, OFFICES_FORMAT } from './officialFormats.js';
import { CENSUS_FORMAT, ZIP_TABLE_FORMAT } from './zipFormats.js';

/**
 * A format has:
 * - kind: 'members', 'offices' or 'zips'
 * - requiredColumns, optionalColumns: the accepted headings by field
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
const MAX_HEADER_OFFSET = 64 * 1024;

export const CSV_OPTIONS = {
  bom: true,
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

// Digits are ignored too: the Census headings include the Congress's number.
function normalizeHeading(heading) {
  return heading.toLowerCase().replace(/[^a-z]/g, '');
}

function isAcceptedHeading(heading, acceptedHeadings) {
  return acceptedHeadings
    .map(normalizeHeading)
    .includes(normalizeHeading(heading));
}

function compareWithFormat(headings, format) {
  const requiredColumns = Object.values(format.requiredColumns);
  const missingHeadings = requiredColumns
    .filter(
      accepted =>
        !headings.some(heading => isAcceptedHeading(heading, accepted)),
    )
    .map(accepted => accepted[0]);
  const matchCount = requiredColumns.length - missingHeadings.length;
  return { format, missingHeadings, matchCount };
}

/** Compares each leading record, split by each delimiter, with each format. */
function listCandidateHeaders(bytes) {
  return DELIMITERS.flatMap(delimiter => {
    const records = parse(bytes.subarray(0, MAX_HEADER_OFFSET), {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_LINE,
      skip_records_with_error: true,
    });
    return records.flatMap(({ record: headings, info }) =>
      FORMATS.map(format => ({
        ...compareWithFormat(headings, format),
        delimiter,
        headings,
        recordNumber: info.records,
      })),
    );
  });
}

function describeUnknownHeader(candidates) {
  const [closest] = candidates
    .filter(
      candidate => candidate.matchCount > candidate.missingHeadings.length,
    )
    .sort((first, second) => second.matchCount - first.matchCount);
  return closest
    ? `the header lacks ${formatList(closest.missingHeadings)}.`
    : 'no known header. Expected a CSV file of members, district offices or ZIP codes; see docs/directory.md.';
}

function locateColumns(path, { format, headings }) {
  const headingsByField = {
    ...format.requiredColumns,
    ...format.optionalColumns,
  };
  return Object.entries(headingsByField).flatMap(([field, accepted]) => {
    const columns = headings
      .map((heading, index) => ({ field, heading: heading.trim(), index }))
      .filter(column => isAcceptedHeading(column.heading, accepted));
    if (columns.length > 1) {
      throw new OperatorError(
        `${path}: the header has both "${columns[0].heading}" and "${columns[1].heading}". Remove one.`,
      );
    }
    return columns;
  });
}

/**
 * Recognizes a file by its header. Returns `{ format, delimiter, headings,
 * recordNumber, columns }`; a column is `{ field, heading, index }`.
 */
export function findHeader(path, bytes) {
  const candidates = listCandidateHeaders(bytes);
  const header = candidates.find(
    candidate => candidate.missingHeadings.length === 0,
  );
  if (!header) {
    throw new OperatorError(`${path}: ${describeUnknownHeader(candidates)}`);
  }
  return { ...header, columns: locateColumns(path, header) };
}

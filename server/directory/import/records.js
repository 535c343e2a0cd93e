import { CsvError, parse } from 'csv-parse/sync';

import { OperatorError } from '../../platform/errors.js';
import { CSV_OPTIONS } from './headers.js';
import { formatProblem, requireNoProblems } from './problems.js';

const REPLACEMENT_CHARACTER = '\ufffd';
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\ufeff]/g;

// ="01223" and '01223 are how spreadsheets keep a value from becoming a number.
function cleanCell(text) {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+@])/, '');
}

// csv-parse's `info.lines` counts a CRLF inside quotes as two lines.
function countLines(values) {
  return values.join().split(/\r\n|\n|\r/).length;
}

function splitRecords(path, bytes, delimiter) {
  let nextLine = 1;
  try {
    return parse(bytes, {
      ...CSV_OPTIONS,
      delimiter,
      on_record({ record }) {
        const line = nextLine;
        nextLine += countLines(record);
        return { line, values: record };
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const message = `invalid CSV (${error.code}). Check its quotation marks.`;
      throw new OperatorError(formatProblem(path, { line: nextLine, message }));
    }
    throw error;
  }
}

function findRecordError(values, { headings, columns }) {
  // Spreadsheets add and drop trailing empty cells, which shifts no column.
  const isTooLong = values.slice(headings.length).some(value => value.trim());
  const isTooShort = columns.some(column => column.index >= values.length);
  if (isTooLong || isTooShort) {
    return `expected ${headings.length} cells, found ${values.length}.`;
  }
  if (
    columns.some(({ index }) => values[index].includes(REPLACEMENT_CHARACTER))
  ) {
    return 'the text is not UTF-8. Save the file as "CSV UTF-8".';
  }
  return null;
}

/** Returns the non-empty records below `header` as `{ line, cells }`, cells by field. */
export function readRecords(path, bytes, header) {
  const records = splitRecords(path, bytes, header.delimiter)
    .slice(header.recordNumber)
    .filter(({ values }) => values.some(value => value.trim()));
  requireNoProblems(
    path,
    records
      .map(({ line, values }) => ({
        line,
        message: findRecordError(values, header),
      }))
      .filter(problem => problem.message),
  );
  return records.map(({ line, values }) => ({
    line,
    cells: Object.fromEntries(
      header.columns.map(({ field, index }) => [
        field,
        cleanCell(values[index]),
      ]),
    ),
  }));
}

import { formatSeat } from '@townbell/common/officials.js';
import { MAX_OFFICE_COUNT } from '@townbell/common/schemas/officials.js';
import { getSeatCapacity } from '@townbell/common/seats.js';

import { groupBy } from './groupBy.js';

/** Reports the rows past the first `getLimit(row)` that share a subject. */
function findExcessRows(rows, describeSubject, getLimit = () => 1) {
  return [...groupBy(rows, describeSubject)].flatMap(([subject, group]) =>
    group.slice(getLimit(group[0])).map(row => ({
      line: row.line,
      message: `too many rows for ${subject}; the first is on line ${group[0].line}.`,
    })),
  );
}

const CONFLICT_FINDERS = {
  members: rows => [
    ...findExcessRows(rows, row => `member ${row.bioguideId}`),
    ...findExcessRows(
      rows,
      row => `${row.chamber} seat ${formatSeat(row)}`,
      getSeatCapacity,
    ),
  ],
  offices: rows =>
    findExcessRows(
      rows,
      row => `the offices of ${row.bioguideId} (at most ${MAX_OFFICE_COUNT})`,
      () => MAX_OFFICE_COUNT,
    ),
  zips: rows =>
    findExcessRows(rows, row => `ZIP ${row.zip} in ${formatSeat(row)}`),
};

/** Drops exact repeats, which contradict nothing. */
export function removeDuplicateRows(rows) {
  const groups = groupBy(rows, ({ line, ...values }) => JSON.stringify(values));
  return [...groups.values()].map(group => group[0]);
}

/** Returns a `{ line, message }` for each row that contradicts earlier ones. */
export function findConflicts(kind, rows) {
  return CONFLICT_FINDERS[kind](rows);
}

import { getWashingtonDate } from '@townbell/common/calls.js';

import { sql } from '../platform/database.js';

/** The directory is as old as its oldest file; null unless every file has a date. */
export const DIRECTORY_DATE = sql`
  (SELECT min(as_of) FROM directory_sources HAVING every(as_of IS NOT NULL))`;

/** A Congress begins on January 3 of each odd year. Dates are YYYY-MM-DD. */
export function getCongressStartDate(date) {
  const year = Number(date.slice(0, 4));
  const oddYear = year % 2 === 1 ? year : year - 1;
  const startYear = date < `${oddYear}-01-03` ? oddYear - 2 : oddYear;
  return `${startYear}-01-03`;
}

export async function getDirectoryStatus({ database, clock }) {
  const congressStartDate = getCongressStartDate(
    getWashingtonDate(clock.now()),
  );
  // A file without a date is at least as old as its import.
  const status = await database.queryOne(sql`
    SELECT ${DIRECTORY_DATE} AS as_of,
      EXISTS (
        SELECT FROM directory_sources WHERE coalesce(as_of, imported_on) < ${congressStartDate}
      ) AS is_stale,
      (SELECT count(*) FROM officials WHERE active) AS official_count,
      (SELECT count(*) FROM (SELECT DISTINCT zip FROM district_zips) AS zips) AS zip_count`);
  return { ...status, congressStartDate };
}

/** Records an import of the files of `kinds`. `asOf` is null when their date is unknown. */
export async function saveSourceDates(transaction, kinds, { asOf, now }) {
  await transaction.query(sql`
    INSERT INTO directory_sources (kind, as_of, imported_on)
    SELECT unnest(${kinds}::text[]), ${asOf}, ${getWashingtonDate(now)}
    ON CONFLICT (kind) DO UPDATE SET as_of = excluded.as_of, imported_on = excluded.imported_on`);
}

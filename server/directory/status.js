import { getWashingtonDate } from '@townbell/common/calls.js';

import { sql } from '../platform/database.js';

/** The directory is as old as its oldest file; null before the first import. */
export const DIRECTORY_DATE = sql`(SELECT min(as_of) FROM directory_sources)`;

/** A Congress begins on January 3 of each odd year. Dates are YYYY-MM-DD. */
export function getCongressStartDate(date) {
  const year = Number(date.slice(0, 4));
  const oddYear = year % 2 === 1 ? year : year - 1;
  const startYear = date < `${oddYear}-01-03` ? oddYear - 2 : oddYear;
  return `${startYear}-01-03`;
}

export async function getDirectoryStatus({ database, clock }) {
  const status = await database.queryOne(sql`
    SELECT ${DIRECTORY_DATE} AS as_of,
      (SELECT count(*) FROM officials WHERE active) AS official_count,
      (SELECT count(*) FROM (SELECT DISTINCT zip FROM district_zips) AS zips) AS zip_count`);
  const startDate = getCongressStartDate(getWashingtonDate(clock.now()));
  return {
    ...status,
    congressStartDate: startDate,
    isStale: status.asOf !== null && status.asOf < startDate,
  };
}

/** Records that the imported files of `kinds` describe the date `asOf`. */
export async function saveSourceDates(transaction, kinds, asOf) {
  await transaction.query(sql`
    INSERT INTO directory_sources (kind, as_of)
    SELECT unnest(${kinds}::text[]), ${asOf}
    ON CONFLICT (kind) DO UPDATE SET as_of = excluded.as_of`);
}

import { sql } from '../platform/database.js';

const FIRST_CONGRESS_YEAR = 1789;

/** The directory is as old as its oldest file; null before the first import. */
export const DIRECTORY_DATE = sql`(SELECT min(as_of) FROM directory_sources)`;

/** Returns the date in Washington at `instant`, as YYYY-MM-DD. */
export function getWashingtonDate(instant) {
  // Sweden's date format is ISO 8601.
  return instant.toLocaleDateString('sv-SE', { timeZone: 'America/New_York' });
}

/** Returns `{ number, startDate }`. A Congress begins on January 3 of odd years. */
export function getCongress(date) {
  const year = Number(date.slice(0, 4));
  const sessionYear = date < `${year}-01-03` ? year - 1 : year;
  const number = Math.floor((sessionYear - FIRST_CONGRESS_YEAR) / 2) + 1;
  const startYear = FIRST_CONGRESS_YEAR + (number - 1) * 2;
  return { number, startDate: `${startYear}-01-03` };
}

export async function getDirectoryStatus({ database, clock }) {
  const status = await database.queryOne(sql`
    SELECT ${DIRECTORY_DATE} AS as_of,
      (SELECT count(*) FROM officials WHERE active) AS official_count,
      (SELECT count(*) FROM (SELECT DISTINCT zip FROM district_zips) AS zips) AS zip_count`);
  const { startDate } = getCongress(getWashingtonDate(clock.now()));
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

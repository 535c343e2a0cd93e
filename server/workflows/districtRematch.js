import { sql } from '../platform/database.js';

/**
 * Matches again each user whose district the ZIP table no longer allows. One
 * candidate moves them; several clear the district, so that the app asks. A
 * manual choice stays, as does the district of a ZIP that the table lacks.
 */
export function rematchDistricts(transaction) {
  return transaction.queryOne(sql`
    WITH matches AS (
      SELECT zip,
        array_agg(state::text) AS states,
        array_agg(state || '-' || district) AS seats,
        CASE WHEN min(state) = max(state) THEN min(state) END AS only_state,
        CASE WHEN count(*) = 1 THEN min(district) END AS only_district
      FROM district_zips
      GROUP BY zip
    ), rematched AS (
      UPDATE users
      SET state = CASE WHEN users.state = ANY(states) THEN users.state ELSE only_state END,
        district = only_district
      FROM matches
      WHERE users.zip = matches.zip AND NOT is_district_manual
        AND CASE
          WHEN users.district IS NOT NULL THEN users.state || '-' || users.district <> ALL(seats)
          WHEN users.state IS NOT NULL THEN only_district IS NOT NULL OR users.state <> ALL(states)
          ELSE only_state IS NOT NULL
        END
      RETURNING district
    )
    SELECT count(district) AS moved_count, count(*) - count(district) AS unmatched_count
    FROM rematched`);
}

import { MINUTE_MS } from '@townbell/common/constants.js';
import {
  MIN_PEOPLE_PER_OFFICIAL,
  OFFICIAL_REFRESH_MINUTES,
} from '@townbell/common/outcomes.js';

import { sql } from '../../platform/database.js';

const REFRESH_INTERVAL_MS = OFFICIAL_REFRESH_MINUTES * MINUTE_MS;

// The threshold also applies to each method, since Community rows name it.
// Outcomes are left out: they change between refreshes.
function selectOfficialCounts(actionId, countedUntil) {
  return sql`
    WITH people AS (
      SELECT official_id, method, count(DISTINCT participant_id) AS people_count
      FROM completions
      WHERE action_id = ${actionId} AND official_id IS NOT NULL AND created_at < ${countedUntil}
      GROUP BY GROUPING SETS ((official_id), (official_id, method))
      HAVING count(DISTINCT participant_id) >= ${MIN_PEOPLE_PER_OFFICIAL}
    )
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'name', name, 'chamber', chamber, 'state', state, 'district', district,
      'peopleCount', people_count,
      'peopleCountByMethod', (
        SELECT coalesce(json_object_agg(method, people_count), '{}') FROM people
        WHERE official_id = officials.id AND method IS NOT NULL)
    ) ORDER BY people_count DESC, last_name, id), '[]')
    FROM people JOIN officials ON officials.id = people.official_id
    WHERE method IS NULL`;
}

/**
 * Returns `{ officials, officialsCountedUntil }`. The figures have a minimum and
 * change only at fixed times, so they cannot be matched to a named Community row.
 */
export async function getOfficialResults(database, actionId, now) {
  const countedUntil = new Date(
    now.getTime() - (now.getTime() % REFRESH_INTERVAL_MS),
  );
  const snapshot =
    (await database.queryOne(sql`
      SELECT officials FROM official_result_snapshots
      WHERE action_id = ${actionId} AND counted_until = ${countedUntil}`)) ??
    (await database.queryOne(sql`
      INSERT INTO official_result_snapshots (action_id, counted_until, officials)
      VALUES (${actionId}, ${countedUntil}, (${selectOfficialCounts(actionId, countedUntil)}))
      ON CONFLICT (action_id) DO UPDATE
      SET counted_until = excluded.counted_until, officials = excluded.officials
      RETURNING officials`));
  return { officials: snapshot.officials, officialsCountedUntil: countedUntil };
}

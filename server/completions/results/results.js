import { getActionState } from '@townbell/common/actionState.js';

import { sql } from '../../platform/database.js';
import { requireFound } from '../../platform/errors.js';
import { requireEditor } from '../../publishers/editors.js';
import { getOfficialResults } from './officialResults.js';
import { getSeries } from './series.js';

// One statement, so that the totals and the counters describe the same instant.
function getTotals(database, actionId) {
  return database.queryOne(sql`
    SELECT
      coalesce(sum(completion_count), 0) AS completion_count,
      coalesce(sum(signer_count), 0) AS signer_count,
      (SELECT coalesce(json_agg(totals ORDER BY method, outcome), '[]') FROM (
        SELECT method, outcome, sum(completion_count) AS count FROM outcome_counters
        WHERE action_id = ${actionId} GROUP BY method, outcome HAVING sum(completion_count) > 0
      ) totals) AS counts
    FROM action_counters WHERE action_id = ${actionId}`);
}

/** Returns the Results of an action to one of its editors: counts, never names. */
export async function getResults({ database, clock }, userId, actionId) {
  const action = requireFound(
    await database.queryOne(sql`
      SELECT id, publisher_id, title, methods, state, deadline, petition_goal, published_at
      FROM actions WHERE id = ${actionId} AND published_at IS NOT NULL`),
  );
  await requireEditor(database, userId, action.publisherId);

  const now = clock.now();
  const [totals, officialResults, series] = await Promise.all([
    getTotals(database, actionId),
    getOfficialResults(database, actionId, now),
    getSeries(database, action, now),
  ]);
  return {
    actionId,
    title: action.title,
    methods: action.methods,
    state: getActionState(action, now),
    petitionGoal: action.petitionGoal,
    ...totals,
    ...officialResults,
    series,
  };
}

import { sql } from '../platform/database.js';
import { IS_LISTED_ACTION } from './audience.js';

/** Selects the Counters shape from `action_counters`, grouped by `actions.id`. */
export const COUNTER_COLUMNS = sql`
  actions.id AS action_id,
  sum(completion_count) AS completion_count,
  sum(signer_count) AS signer_count,
  sum(completion_count + signer_count) AS counter_version`;

/** Omits drafts, removed actions and actions that have no completion. */
export function findCounters(database, actionIds) {
  return database.query(sql`
    SELECT ${COUNTER_COLUMNS}
    FROM actions JOIN action_counters ON action_counters.action_id = actions.id
    WHERE actions.id = ANY(${actionIds}) AND ${IS_LISTED_ACTION}
    GROUP BY actions.id`);
}

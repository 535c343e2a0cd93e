import { HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../platform/database.js';
import { COUNTER_COLUMNS } from './counters.js';

const MAX_ACTION_COUNT = 5;
const MAX_RANKING_LENGTH = 20;
// A ranking is reused for this multiple of its query's duration, so ranking
// takes about 5% of one connection however many people acted in the last hour.
const RANKING_LIFETIME_FACTOR = 20;
const MAX_RANKING_LIFETIME_MS = MINUTE_MS;

/** Returns `{ actionId, hourAgoCount }` by the last hour's rise, then by total. */
function rankActions(database, now) {
  return database.query(sql`
    WITH rises AS (
      SELECT action_id, count(*) AS rise FROM participants
      WHERE created_at > ${new Date(now - HOUR_MS)}
      GROUP BY action_id
    )
    SELECT actions.id AS action_id, sum(completion_count) - coalesce(rise, 0) AS hour_ago_count
    FROM actions
    JOIN action_counters ON action_counters.action_id = actions.id
    LEFT JOIN rises ON rises.action_id = actions.id
    WHERE is_action_open(actions.state, actions.deadline, ${now})
    GROUP BY actions.id, rise
    ORDER BY rise DESC NULLS LAST, sum(completion_count) DESC, actions.id
    LIMIT ${MAX_RANKING_LENGTH}`);
}

// Titles, states and totals are read on every request; only the ranking is reused.
function findRankedActions(database, ranking, now) {
  return database.query(sql`
    SELECT ${COUNTER_COLUMNS}, actions.title,
      sum(completion_count) - hour_ago_count AS hourly_rise
    FROM unnest(
      ${ranking.map(row => row.actionId)}::uuid[],
      ${ranking.map(row => row.hourAgoCount)}::integer[]
    ) WITH ORDINALITY AS ranking (id, hour_ago_count, position)
    JOIN actions ON actions.id = ranking.id
    JOIN action_counters ON action_counters.action_id = actions.id
    WHERE is_action_open(actions.state, actions.deadline, ${now})
    GROUP BY actions.id, hour_ago_count, position
    ORDER BY position LIMIT ${MAX_ACTION_COUNT}`);
}

/** Returns `listMostActive()`, which resolves to the "Most active now" actions. */
export function createMostActiveLister({ database, clock }) {
  let rankingPromise = null;
  let expiryTime = 0;

  async function refreshRanking() {
    const startTime = performance.now();
    // Requests that arrive during the query share it.
    expiryTime = Infinity;
    try {
      const ranking = await rankActions(database, clock.now());
      const lifetimeMs = Math.min(
        (performance.now() - startTime) * RANKING_LIFETIME_FACTOR,
        MAX_RANKING_LIFETIME_MS,
      );
      expiryTime = performance.now() + lifetimeMs;
      return ranking;
    } catch (error) {
      expiryTime = 0;
      throw error;
    }
  }

  return async function listMostActive() {
    if (performance.now() >= expiryTime) {
      rankingPromise = refreshRanking();
    }
    return findRankedActions(database, await rankingPromise, clock.now());
  };
}

import { randomInt } from 'node:crypto';

import { getWashingtonDate } from '@townbell/common/calls.js';

import { buildSharedActionLock } from '../actions/actionLocks.js';
import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';

const MAX_STRIPE_COUNT = 16;

export const UNIQUE_VIOLATION = '23505';

/** Selects the API's Completion shape from `completions`. */
export const COMPLETION_COLUMNS = sql`
  id, user_id, action_id, method, official_id, outcome, visibility, occurred_at, created_at`;

/**
 * Returns the SQL expressions `{ friendsShownAt, publicShownAt }`: `now` for each
 * audience that sees a row with this `visibility` and `outcome`, otherwise null.
 */
export function buildShownTimes({ visibility, outcome, now }) {
  const buildExpression = isAudience => sql`
    CASE WHEN ${isAudience} AND ${outcome} NOT IN ('queued', 'failed') THEN ${now}::timestamptz END`;
  return {
    friendsShownAt: buildExpression(sql`${visibility} <> 'private'`),
    publicShownAt: buildExpression(sql`${visibility} = 'public'`),
  };
}

function convertToRecord(completion, now) {
  const occurredAt = completion.occurredAt ?? now;
  return {
    id: completion.id,
    user_id: completion.userId,
    action_id: completion.actionId,
    method: completion.method,
    official_id: completion.officialId,
    outcome: completion.outcome,
    visibility: completion.visibility,
    call_date:
      completion.method === 'call' ? getWashingtonDate(occurredAt) : null,
    signer_name: completion.name,
    signer_zip: completion.zip,
    occurred_at: occurredAt,
  };
}

/**
 * Inserts `completions` with their participants and counts in one statement, and
 * returns the inserted rows. It inserts at most one per user,
 * and skips duplicates, actions that are not open, and users who are inactive or
 * locked by another transaction. Unless the caller already holds the user's lock,
 * a race for the participant row can raise UNIQUE_VIOLATION.
 */
export function insertCompletionRows(database, completions, now) {
  const records = completions.map(item => convertToRecord(item, now));
  const { friendsShownAt, publicShownAt } = buildShownTimes({
    visibility: sql`visibility`,
    outcome: sql`outcome`,
    now,
  });
  return database.query(sql`
    WITH requested AS (
      SELECT DISTINCT ON (user_id) *
      FROM json_populate_recordset(NULL::completions, ${JSON.stringify(records)})
    ), active_users AS (
      SELECT id FROM users
      WHERE id = ANY(ARRAY(SELECT user_id FROM requested))
        AND deleted_at IS NULL AND suspended_at IS NULL
      FOR NO KEY UPDATE SKIP LOCKED
    ), locked_actions AS (
      SELECT action_id, ${buildSharedActionLock(sql`action_id`)}
      FROM requested GROUP BY action_id ORDER BY action_id
    ), open_actions AS (
      -- FOR SHARE rereads a row that changed while this statement waited.
      SELECT id FROM actions
      WHERE id = ANY(ARRAY(SELECT action_id FROM locked_actions))
        AND is_action_open(state, deadline, ${now})
      FOR SHARE
    ), inserted AS (
      INSERT INTO completions (
        id, user_id, action_id, method, official_id, outcome, visibility, call_date, signer_name,
        signer_zip, occurred_at, created_at, friends_shown_at, public_shown_at, participant_id)
      SELECT id, user_id, action_id, method, official_id, outcome, visibility, call_date, signer_name,
        signer_zip, occurred_at, ${now}, ${friendsShownAt}, ${publicShownAt},
        coalesce(
          (SELECT id FROM participants
            WHERE user_id = requested.user_id AND action_id = requested.action_id),
          gen_random_uuid())
      FROM requested
      WHERE user_id IN (SELECT id FROM active_users) AND action_id IN (SELECT id FROM open_actions)
      ON CONFLICT DO NOTHING
      RETURNING ${COMPLETION_COLUMNS}, participant_id
    ), new_participants AS (
      INSERT INTO participants (id, action_id, user_id, created_at)
      SELECT participant_id, action_id, user_id, created_at FROM inserted
      ON CONFLICT (id) DO NOTHING
      RETURNING action_id
    ), increments (action_id, completion_count, signer_count) AS (
      SELECT action_id, 1, 0 FROM new_participants
      UNION ALL
      SELECT action_id, 0, 1 FROM inserted WHERE method = 'petition'
    ), totals (action_id, completion_count, signer_count) AS MATERIALIZED (
      SELECT action_id, sum(completion_count), sum(signer_count)
      FROM increments GROUP BY action_id
      -- One lock order for all writers prevents deadlocks.
      ORDER BY action_id
    ), counted AS (
      INSERT INTO action_counters (action_id, completion_count, signer_count, stripe)
      SELECT action_id, completion_count, signer_count,
        coalesce(
          (SELECT stripe FROM action_counters WHERE action_id = totals.action_id
            LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED),
          ${randomInt(MAX_STRIPE_COUNT)})
      FROM totals
      ON CONFLICT (action_id, stripe) DO UPDATE SET
        completion_count = action_counters.completion_count + excluded.completion_count,
        signer_count = action_counters.signer_count + excluded.signer_count
    )
    SELECT ${COMPLETION_COLUMNS} FROM inserted`);
}

/** Call after the commit, with the rows that an insert or update returned. */
export function announceCompletionRows({ announcer }, rows) {
  for (const row of rows) {
    announcer.announce(ANNOUNCEMENTS.completionChanged, {
      completionId: row.id,
      userId: row.userId,
      actionId: row.actionId,
      previousVisibility: row.previousVisibility ?? undefined,
      relationships: row.relationships,
    });
  }
}

export function convertToCompletion(row) {
  const { previousVisibility, relationships, ...completion } = row;
  return completion;
}

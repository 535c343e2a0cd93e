import { raw, sql } from '../../platform/database.js';
import {
  IS_LISTED_ACTION,
  IS_SHARED_RSVP,
  matchSharedCompletion,
  RSVP_ACTIVITIES,
  selectAudience,
  selectCompletionActivity,
} from '../audience.js';

/** Returns the distinct values of `key` among the `changes` that have it. */
export function collectIds(changes, key) {
  return [...new Set(changes.map(change => change[key]).filter(Boolean))];
}

/**
 * Returns the rows, with `audience`, in which `feed` shows a changed completion.
 * A hidden completion selects nothing: resending its row would reveal its time.
 */
export function findChangedCompletionRows(database, feed, changes) {
  return database.query(sql`
    WITH changed AS (
      SELECT user_id, action_id FROM completions
      WHERE id = ANY(${collectIds(changes, 'completionId')}) AND ${matchSharedCompletion(feed)}
      UNION
      SELECT user_id, action_id FROM completions
      WHERE user_id = ANY(${collectIds(changes, 'authorId')}) AND ${matchSharedCompletion(feed)}
    )
    SELECT activity.*, ${selectAudience(feed, raw('changed.user_id'))} AS audience
    FROM changed CROSS JOIN LATERAL (${selectCompletionActivity(feed, raw('changed'))}) activity`);
}

export function findChangedRsvpRows(database, changes) {
  return database.query(sql`
    SELECT activity.*, ${selectAudience('friends', raw('activity.user_id'))} AS audience
    FROM (${RSVP_ACTIVITIES}) activity WHERE id = ANY(${collectIds(changes, 'rsvpId')})`);
}

/** SQL table `previous`: the visibility and relationships just before each of `changes`. */
function selectPreviousStates(changes) {
  return sql`
    unnest(
      ${changes.map(change => change.completionId ?? change.rsvpId)}::uuid[],
      ${changes.map(change => change.previousVisibility)}::text[],
      ${changes.map(change => change.relationships)}::json[]
    ) AS previous (id, visibility, relationships)`;
}

/**
 * Returns `{ activityId, audience, snapshots }` for each row from which `feed` lost
 * a completion, joined to what remains of that row (null columns if nothing does).
 * `snapshots` holds the `relationships` of each change to the row.
 */
export async function findNarrowedRows(database, feed, changes) {
  const narrowings = changes.filter(change => change.completionId);
  if (narrowings.length === 0) {
    return [];
  }
  return database.query(sql`
    WITH changed AS (
      SELECT participant_id, user_id, action_id, json_agg(previous.relationships) AS snapshots
      FROM ${selectPreviousStates(narrowings)}
      JOIN completions ON completions.id = previous.id
      JOIN actions ON actions.id = completions.action_id
      WHERE ${matchSharedCompletion(feed, raw('previous.visibility'))}
        AND NOT ${matchSharedCompletion(feed)} AND ${IS_LISTED_ACTION} AND user_id IS NOT NULL
      GROUP BY participant_id, user_id, action_id
    )
    SELECT activity.*, changed.participant_id AS activity_id, changed.snapshots,
      ${selectAudience(feed, raw('changed.user_id'))} AS audience
    FROM changed LEFT JOIN LATERAL (${selectCompletionActivity(feed, raw('changed'))}) activity ON true`);
}

/** Returns `{ activityId, audience, snapshots }` for cancelled RSVPs that friends saw. */
export async function findCancelledRsvps(database, changes) {
  const cancellations = changes.filter(change => change.rsvpId);
  if (cancellations.length === 0) {
    return [];
  }
  return database.query(sql`
    SELECT rsvps.id AS activity_id, json_build_array(previous.relationships) AS snapshots,
      ${selectAudience('friends', raw('rsvps.user_id'))} AS audience
    FROM ${selectPreviousStates(cancellations)}
    JOIN rsvps ON rsvps.id = previous.id
    JOIN users ON users.id = rsvps.user_id
    JOIN events ON events.id = rsvps.event_id
    WHERE previous.visibility <> 'private' AND rsvps.status = 'cancelled' AND ${IS_SHARED_RSVP}`);
}

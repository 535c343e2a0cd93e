// The audience rule. Pages and socket frames are both built from this file.
import { selectBlockedIds, selectFriendIds } from '../friends/relationships.js';
import { raw, sql } from '../platform/database.js';

const AUDIENCES = {
  community: {
    visibilities: raw(`('public')`),
    shownAtColumn: raw('public_shown_at'),
  },
  friends: {
    visibilities: raw(`('public', 'friends')`),
    shownAtColumn: raw('friends_shown_at'),
  },
};

const IS_ACTIVE_USER = sql`users.suspended_at IS NULL AND users.deleted_at IS NULL`;

/** SQL condition: `actions` is neither a draft nor removed. */
export const IS_LISTED_ACTION = sql`actions.state IN ('published', 'closed')`;

/** SQL condition: `events` is not a draft, cancelled or removed. */
export const IS_LISTED_EVENT = sql`events.status = 'published'`;

/**
 * Selects who may get a frame about the rows of `authorId` in `feed`, as JSON:
 * `{ onlyUserIds }` or `{ exceptUserIds }`. Both relations are symmetric, so pages
 * read them from the viewer's side. A block deletes the friendship, so the Friends
 * feed needs no check for blocks.
 */
export function selectAudience(feed, authorId) {
  return feed === 'friends'
    ? sql`json_build_object('onlyUserIds', ARRAY(${selectFriendIds(authorId)}))`
    : sql`json_build_object('exceptUserIds', ARRAY(${selectBlockedIds(authorId)}))`;
}

/**
 * SQL condition: `feed` shows `completions` when it has `visibility`. The
 * shown-at column is null for a letter that has not been sent.
 */
export function matchSharedCompletion(
  feed,
  visibility = raw('completions.visibility'),
) {
  const { visibilities, shownAtColumn } = AUDIENCES[feed];
  return sql`(${visibility} IN ${visibilities} AND completions.${shownAtColumn} IS NOT NULL)`;
}

/** SQL condition: friends see the RSVPs of `users` to `events`. */
export const IS_SHARED_RSVP = sql`
  users.visibility_default IN ${AUDIENCES.friends.visibilities}
  AND ${IS_ACTIVE_USER} AND ${IS_LISTED_EVENT}`;

/** Selects, from an index, the completions at which a row of `feed` can stand. */
export function selectRowCandidates(feed) {
  return sql`
    SELECT participant_id AS id, ${AUDIENCES[feed].shownAtColumn} AS shown_at,
      user_id, action_id, completions.id AS source_id
    FROM completions WHERE ${matchSharedCompletion(feed)}`;
}

/**
 * Selects the row, if any, that `feed` shows for the `user_id` and `action_id` of
 * `outerTable`. Its earliest shown completion, `source_id`, gives it its position.
 * The last LIMIT keeps the joins as index lookups inside a caller's LATERAL.
 */
export function selectCompletionActivity(feed, outerTable) {
  return sql`
    SELECT earliest.id, earliest.shown_at, users.id AS user_id, users.display_name,
      actions.id AS subject_id, actions.title, earliest.source_id, earliest.methods,
      NULL AS rsvp_status
    FROM (
      SELECT participant_id AS id, ${AUDIENCES[feed].shownAtColumn} AS shown_at,
        completions.id AS source_id, json_agg(method) OVER () AS methods
      FROM completions
      WHERE user_id = ${outerTable}.user_id AND action_id = ${outerTable}.action_id
        AND ${matchSharedCompletion(feed)}
      ORDER BY shown_at, source_id LIMIT 1
    ) earliest
    JOIN users ON users.id = ${outerTable}.user_id AND ${IS_ACTIVE_USER}
    JOIN actions ON actions.id = ${outerTable}.action_id AND ${IS_LISTED_ACTION}
    LIMIT 1`;
}

/** Selects the RSVPs that friends see, with selectCompletionActivity's columns. */
export const RSVP_ACTIVITIES = sql`
  SELECT rsvps.id, rsvps.created_at AS shown_at,
    rsvps.user_id, users.display_name, rsvps.event_id AS subject_id, events.title,
    rsvps.id AS source_id, NULL::json AS methods, rsvps.status AS rsvp_status
  FROM rsvps
  JOIN users ON users.id = rsvps.user_id
  JOIN events ON events.id = rsvps.event_id
  WHERE rsvps.status <> 'cancelled' AND ${IS_SHARED_RSVP}`;

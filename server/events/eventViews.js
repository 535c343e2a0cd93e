import { empty, sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { buildPage } from '../platform/paging.js';
import { requireEditor } from '../publishers/editors.js';
import { EVENT_COLUMNS, PUBLIC_EVENT_STATUSES } from './eventRows.js';
import { formatLocalTime } from './timeZones.js';

const WAITLIST_POSITION = sql`
  CASE WHEN rsvps.status = 'waitlist' THEN (
    SELECT count(*) FROM rsvps AS earlier
    WHERE earlier.event_id = rsvps.event_id AND earlier.status = 'waitlist'
      AND earlier.status_sequence <= rsvps.status_sequence
  ) END`;

function selectEvents(viewerId) {
  return sql`
    SELECT ${EVENT_COLUMNS},
      (SELECT json_build_object('id', id, 'name', name, 'type', type, 'verified', verified)
        FROM publishers WHERE id = events.publisher_id) AS publisher,
      (SELECT json_build_object('status', rsvps.status, 'waitlistPosition', ${WAITLIST_POSITION})
        FROM rsvps WHERE event_id = events.id AND user_id = ${viewerId}
          AND rsvps.status <> 'cancelled') AS my_rsvp,
      EXISTS (SELECT FROM publisher_editors
        WHERE publisher_id = events.publisher_id AND user_id = ${viewerId}) AS is_editor
    FROM events`;
}

function buildEventView(row) {
  return {
    ...row,
    localStartsAt: formatLocalTime(row.startsAt, row.timeZone),
    localEndsAt: formatLocalTime(row.endsAt, row.timeZone),
  };
}

export async function getEventView(database, viewerId, eventId) {
  const row = requireFound(
    await database.queryOne(
      sql`${selectEvents(viewerId)} WHERE id = ${eventId}`,
    ),
  );
  if (!row.isEditor && !PUBLIC_EVENT_STATUSES.includes(row.status)) {
    throw new ApiError('not_found');
  }
  return buildEventView(row);
}

/**
 * Lists the events in `state` or online that end after both now and `from`,
 * soonest first. A viewer who has no state and names none sees every state.
 */
export async function listUpcomingEvents(
  { database, clock },
  viewer,
  { state = viewer.state, from = null },
  { limit, after },
) {
  const rows = await database.query(sql`
    ${selectEvents(viewer.id)}
    WHERE status = 'published'
      AND ends_at > greatest(${clock.now()}::timestamptz, ${from}::timestamptz)
      ${state ? sql`AND (state = ${state} OR online)` : empty}
      ${after ? sql`AND (starts_at, id) > (${after[0]}, ${after[1]})` : empty}
    ORDER BY starts_at, id
    LIMIT ${limit + 1}`);
  return buildPage(rows.map(buildEventView), limit, event => [
    event.startsAt,
    event.id,
  ]);
}

/** Lists a publisher's events in every status for its editor, newest first. */
export async function listPublisherEvents(
  { database },
  editorId,
  publisherId,
  { limit, after },
) {
  await requireEditor(database, editorId, publisherId);
  const rows = await database.query(sql`
    ${selectEvents(editorId)}
    WHERE publisher_id = ${publisherId}
      ${after ? sql`AND (created_at, id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows.map(buildEventView), limit, event => [
    event.createdAt,
    event.id,
  ]);
}

import { getEventPhase } from '@townbell/common/events.js';

import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { requireEditor } from '../publishers/editors.js';

export const EVENT_COLUMNS = sql`
  id, publisher_id, title, description, starts_at, ends_at, time_zone, online, venue, state,
  capacity, going_count, maybe_count, waitlist_count, status, created_at`;

/** The statuses in which everyone, not only its editors, can see an event. */
export const PUBLIC_EVENT_STATUSES = ['published', 'cancelled'];

const CONFLICT_MESSAGES = {
  draft: "This event hasn't been published.",
  published: 'This event has been published. Cancel it instead.',
  past: 'This event has ended.',
  cancelled: 'This event was cancelled.',
  removed: 'An admin removed this event.',
};

/** Locks the event until the commit. Every change to it or its RSVPs starts here. */
export async function lockEvent(transaction, eventId) {
  return requireFound(
    await transaction.queryOne(
      sql`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`,
    ),
  );
}

export async function lockEventAsEditor(transaction, userId, eventId) {
  const event = await lockEvent(transaction, eventId);
  await requireEditor(transaction, userId, event.publisherId);
  return event;
}

/** Throws conflict unless the phase of `event` is one of `allowedPhases`. */
export function requirePhase({ clock }, event, allowedPhases) {
  const phase = getEventPhase(event, clock.now());
  if (!allowedPhases.includes(phase)) {
    throw new ApiError('conflict', { message: CONFLICT_MESSAGES[phase] });
  }
}

export function announceEventChange({ announcer }, transaction, eventId) {
  transaction.onCommit(() =>
    announcer.announce(ANNOUNCEMENTS.eventChanged, { eventId }),
  );
}

// Every function here expects its caller to hold the lock from lockEvent.
import { countFreeSeats, isEventOpen } from '@townbell/common/events.js';
import { buildEventLink } from '@townbell/common/links.js';

import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { notifyUsers } from '../push/notifications.js';
import { EVENT_COLUMNS } from './eventRows.js';

/**
 * Updates the event's counts for `rsvps` that went from `oldStatus` to
 * `newStatus` (null for no row), announces them, and returns the updated event.
 */
export function recordStatusChange(
  { announcer },
  transaction,
  { eventId, rsvps, oldStatus, newStatus },
) {
  const getDelta = status =>
    rsvps.length *
    (Number(status === newStatus) - Number(status === oldStatus));

  transaction.onCommit(() =>
    rsvps.forEach(({ id, userId }) =>
      announcer.announce(ANNOUNCEMENTS.rsvpChanged, {
        userId,
        eventId,
        rsvpId: id,
      }),
    ),
  );
  return transaction.queryOne(sql`
    UPDATE events SET
      going_count = going_count + ${getDelta('going')},
      maybe_count = maybe_count + ${getDelta('maybe')},
      waitlist_count = waitlist_count + ${getDelta('waitlist')}
    WHERE id = ${eventId}
    RETURNING ${EVENT_COLUMNS}`);
}

/** Gives each free seat to the earliest waitlisted user, and notifies them. */
export async function promoteWaitlist(context, transaction, event) {
  const promotionCount = Math.min(countFreeSeats(event), event.waitlistCount);
  if (promotionCount === 0 || !isEventOpen(event, context.clock.now())) {
    return;
  }
  const rsvps = await transaction.query(sql`
    UPDATE rsvps
    SET status = 'going', status_sequence = DEFAULT, updated_at = ${context.clock.now()}
    WHERE id IN (
      SELECT id FROM rsvps WHERE event_id = ${event.id} AND status = 'waitlist'
      ORDER BY status_sequence LIMIT ${promotionCount})
    RETURNING id, user_id`);
  await recordStatusChange(context, transaction, {
    eventId: event.id,
    rsvps,
    oldStatus: 'waitlist',
    newStatus: 'going',
  });
  await notifyUsers(context, transaction, {
    userIds: rsvps.map(rsvp => rsvp.userId),
    title: 'A spot opened up',
    body: `You're off the waitlist and going to “${event.title}”.`,
    url: buildEventLink(event.id),
  });
}

import { countFreeSeats } from '@townbell/common/events.js';

import { lockActiveUser } from '../accounts/users.js';
import { findRelationships } from '../friends/relationships.js';
import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { lockEvent, PUBLIC_EVENT_STATUSES, requirePhase } from './eventRows.js';
import { promoteWaitlist, recordStatusChange } from './seats.js';

const RSVP_COLUMNS = sql`id, user_id, event_id, status, updated_at`;

function resolveStatus(event, oldStatus, requestedStatus) {
  const needsSeat = requestedStatus === 'going' && oldStatus !== 'going';
  return needsSeat && countFreeSeats(event) === 0
    ? 'waitlist'
    : requestedStatus;
}

function upsertRsvp(transaction, { eventId, userId, status, now }) {
  return transaction.queryOne(sql`
    INSERT INTO rsvps (event_id, user_id, status, created_at, updated_at)
    VALUES (${eventId}, ${userId}, ${status}, ${now}, ${now})
    ON CONFLICT (event_id, user_id) DO UPDATE
    SET status = excluded.status, status_sequence = DEFAULT, updated_at = excluded.updated_at
    RETURNING ${RSVP_COLUMNS}`);
}

async function announceCancellation({ announcer }, transaction, user, rsvpId) {
  const relationships = await findRelationships(transaction, user.id);
  transaction.onCommit(() =>
    announcer.announce(ANNOUNCEMENTS.rsvpCancelled, {
      rsvpId,
      previousVisibility: user.visibilityDefault,
      relationships,
    }),
  );
}

/**
 * Sets the user's RSVP and returns it. "going" becomes "waitlist" when the event
 * is full. Repeating a request changes nothing, including the waitlist position.
 */
export function setRsvp(context, userId, eventId, requestedStatus) {
  return context.database.runTransaction(async transaction => {
    const user = await lockActiveUser(transaction, userId);
    const event = await lockEvent(transaction, eventId);
    if (!PUBLIC_EVENT_STATUSES.includes(event.status)) {
      throw new ApiError('not_found');
    }
    requirePhase(context, event, ['published']);

    const oldRsvp = await transaction.queryOne(sql`
      SELECT ${RSVP_COLUMNS} FROM rsvps WHERE event_id = ${eventId} AND user_id = ${userId}`);
    const oldStatus = oldRsvp?.status ?? null;
    const newStatus = resolveStatus(event, oldStatus, requestedStatus);
    if (newStatus === oldStatus) {
      return oldRsvp;
    }

    const rsvp = await upsertRsvp(transaction, {
      eventId,
      userId,
      status: newStatus,
      now: context.clock.now(),
    });
    const updatedEvent = await recordStatusChange(context, transaction, {
      eventId,
      rsvps: [rsvp],
      oldStatus,
      newStatus,
    });
    await promoteWaitlist(context, transaction, updatedEvent);
    if (oldRsvp && newStatus === 'cancelled') {
      await announceCancellation(context, transaction, user, rsvp.id);
    }
    return rsvp;
  });
}

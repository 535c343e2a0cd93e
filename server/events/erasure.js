import { sql } from '../platform/database.js';
import { lockEvent } from './eventRows.js';
import { promoteWaitlist, recordStatusChange } from './seats.js';

async function deleteRsvp(context, transaction, { id, eventId }) {
  await lockEvent(transaction, eventId);
  // The status is read under the lock, because a promotion may have changed it.
  const rsvp = await transaction.queryOne(
    sql`DELETE FROM rsvps WHERE id = ${id} RETURNING id, user_id, status`,
  );
  const updatedEvent = await recordStatusChange(context, transaction, {
    eventId,
    rsvps: [rsvp],
    oldStatus: rsvp.status,
    newStatus: null,
  });
  await promoteWaitlist(context, transaction, updatedEvent);
}

/** Deletes the user's RSVPs and gives their seats to the waitlists. */
export async function eraseEventData(context, transaction, userId) {
  // Events are locked in id order, so that two erasures cannot deadlock.
  const rsvps = await transaction.query(
    sql`SELECT id, event_id FROM rsvps WHERE user_id = ${userId} ORDER BY event_id`,
  );
  for (const rsvp of rsvps) {
    await deleteRsvp(context, transaction, rsvp);
  }
}

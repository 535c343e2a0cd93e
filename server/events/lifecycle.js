import { isEventOpen } from '@townbell/common/events.js';

import { sql } from '../platform/database.js';
import { requireFutureEnd } from './editing.js';
import {
  announceEventChange,
  lockEvent,
  lockEventAsEditor,
  requirePhase,
} from './eventRows.js';
import { getEventView } from './eventViews.js';
import { notifyRespondents } from './notices.js';

async function setEventStatus(context, transaction, eventId, status) {
  await transaction.query(
    sql`UPDATE events SET status = ${status} WHERE id = ${eventId}`,
  );
  announceEventChange(context, transaction, eventId);
}

/** Publishing a published event changes nothing. */
export function publishEvent(context, userId, eventId) {
  return context.database.runTransaction(async transaction => {
    const event = await lockEventAsEditor(transaction, userId, eventId);
    requirePhase(context, event, ['draft', 'published']);
    if (event.status === 'draft') {
      requireFutureEnd(context, event);
      await setEventStatus(context, transaction, eventId, 'published');
    }
    return getEventView(transaction, userId, eventId);
  });
}

/** Cancelling a cancelled event changes nothing, so nobody is notified twice. */
export function cancelEvent(context, userId, eventId) {
  return context.database.runTransaction(async transaction => {
    const event = await lockEventAsEditor(transaction, userId, eventId);
    requirePhase(context, event, ['published', 'cancelled']);
    if (event.status === 'published') {
      await setEventStatus(context, transaction, eventId, 'cancelled');
      await notifyRespondents(context, transaction, eventId, {
        title: 'Event cancelled',
        body: `The host cancelled “${event.title}”.`,
      });
    }
    return getEventView(transaction, userId, eventId);
  });
}

/** Hides an event from everyone but its editors. The caller checks the admin role. */
export async function removeEvent(context, transaction, eventId) {
  const event = await lockEvent(transaction, eventId);
  await setEventStatus(context, transaction, eventId, 'removed');
  if (isEventOpen(event, context.clock.now())) {
    await notifyRespondents(context, transaction, eventId, {
      title: 'Event removed',
      body: `“${event.title}” was removed from Townbell.`,
    });
  }
}

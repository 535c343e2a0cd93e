import { buildEventLink } from '@townbell/common/links.js';

import { sql } from '../platform/database.js';
import { notifyUsers } from '../push/notifications.js';

/** Sends `notice`, a `{ title, body }`, to everyone who is going, maybe or waitlisted. */
export async function notifyRespondents(context, transaction, eventId, notice) {
  const rsvps = await transaction.query(sql`
    SELECT user_id FROM rsvps WHERE event_id = ${eventId} AND status <> 'cancelled'`);
  await notifyUsers(context, transaction, {
    ...notice,
    userIds: rsvps.map(rsvp => rsvp.userId),
    url: buildEventLink(eventId),
  });
}

function describeSchedule({ startsAt, endsAt, timeZone }) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return `on ${formatter.formatRange(startsAt, endsAt)}`;
}

function describeLocation({ online, venue, state }) {
  return online ? 'online' : `at ${venue} (${state})`;
}

/** Notifies the respondents if the event's time or location has changed. */
export async function notifyOfEventChange(
  context,
  transaction,
  oldEvent,
  newEvent,
) {
  const changedDetails = [describeSchedule, describeLocation]
    .filter(describe => describe(newEvent) !== describe(oldEvent))
    .map(describe => describe(newEvent));
  if (changedDetails.length > 0) {
    await notifyRespondents(context, transaction, newEvent.id, {
      title: 'Event changed',
      body: `“${newEvent.title}” is now ${changedDetails.join(', ')}.`,
    });
  }
}

import { randomUUID } from 'node:crypto';

import { tz } from '@date-fns/tz';
import { DAY_MS } from '@townbell/common/constants.js';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { EVENTS } from './content/events.js';
import { insertRows } from './insertRows.js';

const TIME_ZONE = 'America/New_York';
const EVENT_DURATION_MINUTES = 60;
const EVENT_AGE_MS = 4 * DAY_MS;

export function getEventTimes(now, { dayOffset, startHour }) {
  const today = startOfDay(now, { in: tz(TIME_ZONE) });
  const startsAt = new Date(setHours(addDays(today, dayOffset), startHour));
  return { startsAt, endsAt: addMinutes(startsAt, EVENT_DURATION_MINUTES) };
}

/** Spreads the RSVPs evenly over the event's age, in the order of `attendees`. */
function buildRsvps({ id, capacity = Infinity }, attendees, now) {
  return attendees.map((user, index) => {
    const time = subMilliseconds(
      now,
      EVENT_AGE_MS * (1 - index / attendees.length),
    );
    return {
      eventId: id,
      userId: user.id,
      status: index < capacity ? 'going' : 'waitlist',
      createdAt: time,
      updatedAt: time,
    };
  });
}

function buildEventWithRsvps(
  { random, now },
  { publisherIdByKey, users },
  definition,
) {
  const { publisherKey, dayOffset, startHour, rsvpCount, ...content } =
    definition;
  const goingCount = Math.min(rsvpCount, content.capacity ?? Infinity);
  const event = {
    id: randomUUID(),
    publisherId: publisherIdByKey[publisherKey],
    ...getEventTimes(now, { dayOffset, startHour }),
    timeZone: TIME_ZONE,
    online: false,
    goingCount,
    waitlistCount: rsvpCount - goingCount,
    status: 'published',
    createdAt: subMilliseconds(now, EVENT_AGE_MS),
    ...content,
  };
  const attendees = random.drawSample(users, rsvpCount);
  return { event, rsvps: buildRsvps(event, attendees, now) };
}

export async function seedEvents(seedContext, seeded) {
  const { transaction } = seedContext;
  const entries = EVENTS.map(definition =>
    buildEventWithRsvps(seedContext, seeded, definition),
  );
  await insertRows(
    transaction,
    'events',
    entries.map(entry => entry.event),
  );
  await insertRows(
    transaction,
    'rsvps',
    entries.flatMap(entry => entry.rsvps),
  );
}

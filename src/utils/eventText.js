import { countFreeSeats } from '@townbell/common/events.js';
import { formatCount, formatQuantity } from '@townbell/common/text.js';

import { formatTime, formatWeekdayDate } from './dates';
import { abbreviateTimeZone, formatTimeZone } from './timeZones';
import { createTimeOfDay, splitWallClock } from './wallClock';

function formatWallClock(wallClock) {
  const parts = splitWallClock(wallClock);
  return {
    day: formatWeekdayDate(parts.date),
    time: formatTime(createTimeOfDay(parts)),
  };
}

/** Returns "Wed, Nov 10 · 7:00 PM ET". */
export function formatStart({ localStartsAt, timeZone }) {
  const { day, time } = formatWallClock(localStartsAt);
  return `${day} · ${time} ${abbreviateTimeZone(timeZone)}`;
}

/** Returns `{ days, times }`, such as "Wed, Nov 10" and "7:00 PM to 9:00 PM Eastern Time". */
export function formatSchedule({ localStartsAt, localEndsAt, timeZone }) {
  const start = formatWallClock(localStartsAt);
  const end = formatWallClock(localEndsAt);
  return {
    days: start.day === end.day ? start.day : `${start.day} to ${end.day}`,
    times: `${start.time} to ${end.time} ${formatTimeZone(timeZone)}`,
  };
}

/** Returns "40 going · 6 maybe · 3 waiting", without the counts that are zero. */
export function formatAttendance({ goingCount, maybeCount, waitlistCount }) {
  const counts = {
    going: goingCount,
    maybe: maybeCount,
    waiting: waitlistCount,
  };
  const phrases = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatCount(count)} ${label}`);
  return phrases.join(' · ') || 'No RSVPs';
}

export function formatCapacity(event, isOpen) {
  if (event.capacity === null) {
    return 'No limit on spots';
  }
  const spots = formatQuantity(event.capacity, 'spot');
  if (!isOpen) {
    return spots;
  }
  const freeSeatCount = countFreeSeats(event);
  return freeSeatCount === 0
    ? `Full · ${spots}`
    : `${formatCount(freeSeatCount)} of ${spots} left`;
}

// A wall-clock time is text without a zone, such as "2027-11-10T19:00". It is
// never read as one Date, which the phone's own clock changes could shift.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const WALL_CLOCK_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

/** Returns `{ date, hours, minutes }`; `date` is that day's start on the phone. */
export function splitWallClock(wallClock) {
  const [dateText, hoursText, minutesText] = wallClock.split(/[T:]/);
  return {
    date: parseISO(dateText),
    hours: Number(hoursText),
    minutes: Number(minutesText),
  };
}

/** Returns a Date with that time of day, on a day without a clock change. */
export function createTimeOfDay({ hours, minutes }) {
  return new Date(2000, 0, 1, hours, minutes);
}

export function joinWallClock(parts) {
  return `${format(parts.date, 'yyyy-MM-dd')}T${format(createTimeOfDay(parts), 'HH:mm')}`;
}

/** Returns what the phone's clock reads at `instant`. */
export function convertToWallClock(instant) {
  return format(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the ISO instant at which the phone's clock reads `wallClock`. */
export function convertToInstant(wallClock) {
  return parseISO(wallClock).toISOString();
}

export function subtractWallClocks(later, earlier) {
  return parseISO(`${later}Z`) - parseISO(`${earlier}Z`);
}

export function addToWallClock(wallClock, durationMs) {
  const sum = new Date(parseISO(`${wallClock}Z`).getTime() + durationMs);
  return sum.toISOString().slice(0, WALL_CLOCK_LENGTH);
}

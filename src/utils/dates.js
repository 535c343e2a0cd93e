import { DAY_MS, HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';
import { formatQuantity } from '@townbell/common/text.js';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "Jan 21", with the year when it is not the current one. */
export function formatDate(date, now = new Date()) {
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "7:00 PM". */
export function formatTime(date) {
  return format(date, 'h:mm a');
}

/** Returns "Thu, Jan 21". */
export function formatWeekdayDate(date) {
  return `${format(date, 'EEE')}, ${formatDate(date)}`;
}

/** Returns "Thu, Jan 21, 7:00 PM". */
export function formatDateTime(date) {
  return `${formatWeekdayDate(date)}, ${formatTime(date)}`;
}

/** Returns "now", "5m", "2h", "3d", or the date after a week. */
export function formatAge(date, now) {
  const ageMs = now - new Date(date);
  if (ageMs < MINUTE_MS) {
    return 'now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)}m`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)}h`;
  }
  return ageMs < 7 * DAY_MS
    ? `${Math.floor(ageMs / DAY_MS)}d`
    : formatDate(date, now);
}

export function isDeadlineUrgent(deadline, now) {
  return new Date(deadline) - now < 2 * DAY_MS;
}

/** Returns "Ends in 5 hours" for an urgent deadline, otherwise "Ends Jan 21". */
export function formatDeadline(deadline, now) {
  if (!isDeadlineUrgent(deadline, now)) {
    return `Ends ${formatDate(deadline, now)}`;
  }
  const minuteCount = Math.ceil((new Date(deadline) - now) / MINUTE_MS);
  return minuteCount < 60
    ? `Ends in ${formatQuantity(minuteCount, 'minute')}`
    : `Ends in ${formatQuantity(Math.floor(minuteCount / 60), 'hour')}`;
}

import { getWashingtonDate, WASHINGTON_TIME_ZONE } from './calls.js';
import { DAY_MS, HOUR_MS } from './constants.js';

const OPENING_HOUR = 9;
const CLOSING_HOUR = 17;
const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

// The holidays of 5 U.S.C. 6103. With a `weekday`, the holiday is the first
// such weekday on or after `day`.
const HOLIDAYS = [
  { name: "New Year's Day", month: 1, day: 1 },
  { name: 'Martin Luther King Jr. Day', month: 1, day: 15, weekday: MONDAY },
  { name: "Presidents' Day", month: 2, day: 15, weekday: MONDAY },
  { name: 'Memorial Day', month: 5, day: 25, weekday: MONDAY },
  { name: 'Juneteenth', month: 6, day: 19 },
  { name: 'Independence Day', month: 7, day: 4 },
  { name: 'Labor Day', month: 9, day: 1, weekday: MONDAY },
  { name: 'Columbus Day', month: 10, day: 8, weekday: MONDAY },
  { name: 'Veterans Day', month: 11, day: 11 },
  { name: 'Thanksgiving', month: 11, day: 22, weekday: THURSDAY },
  { name: 'Christmas', month: 12, day: 25 },
];

const washingtonHourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: WASHINGTON_TIME_ZONE,
  hour: 'numeric',
  hourCycle: 'h23',
});

function getWashingtonHour(instant) {
  // Hermes on Android uses ICU's 1–24 pattern for h23, so midnight can read 24.
  return Number.parseInt(washingtonHourFormat.format(instant), 10) % 24;
}

function addTime(date, durationMs) {
  return new Date(date.getTime() + durationMs);
}

// Below, a `date` is a Washington calendar date held as midnight UTC, so that
// the phone's own time zone plays no part.

function isHolidayDate(date, { month, day, weekday }) {
  const dayOffset = date.getUTCDate() - day;
  const isMatchingDay = weekday
    ? date.getUTCDay() === weekday && dayOffset >= 0 && dayOffset < 7
    : dayOffset === 0;
  return date.getUTCMonth() + 1 === month && isMatchingDay;
}

/** A holiday on Saturday is observed on Friday, and one on Sunday on Monday. */
function findObservedHoliday(date) {
  const weekday = date.getUTCDay();
  return HOLIDAYS.find(
    holiday =>
      isHolidayDate(date, holiday) ||
      (weekday === FRIDAY && isHolidayDate(addTime(date, DAY_MS), holiday)) ||
      (weekday === MONDAY && isHolidayDate(addTime(date, -DAY_MS), holiday)),
  );
}

function isBusinessDay(date) {
  const isWeekend = [SATURDAY, SUNDAY].includes(date.getUTCDay());
  return !isWeekend && !findObservedHoliday(date);
}

function getOpeningTime(date) {
  // Noon UTC is morning in Washington, after any daylight saving change.
  const noonUtc = addTime(date, 12 * HOUR_MS);
  return addTime(
    noonUtc,
    (OPENING_HOUR - getWashingtonHour(noonUtc)) * HOUR_MS,
  );
}

/**
 * Returns null while Washington offices are open at `now`. Otherwise returns
 * `{ opensAt, holidayName }`, where `holidayName` is null unless it is a holiday.
 */
export function getOfficeClosure(now) {
  const today = new Date(getWashingtonDate(now));
  const hour = getWashingtonHour(now);
  if (isBusinessDay(today) && hour >= OPENING_HOUR && hour < CLOSING_HOUR) {
    return null;
  }

  let openingDate = hour < OPENING_HOUR ? today : addTime(today, DAY_MS);
  while (!isBusinessDay(openingDate)) {
    openingDate = addTime(openingDate, DAY_MS);
  }
  return {
    opensAt: getOpeningTime(openingDate),
    holidayName: findObservedHoliday(today)?.name ?? null,
  };
}

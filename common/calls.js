export const WASHINGTON_TIME_ZONE = 'America/New_York';

/** Ordered from worst to best. */
export const CALL_OUTCOMES = ['no_answer', 'voicemail', 'done'];

const washingtonDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: WASHINGTON_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the date in Washington at `instant`, as "YYYY-MM-DD". */
export function getWashingtonDate(instant) {
  const [month, day, year] = washingtonDateFormat
    .format(new Date(instant))
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Tells whether a redial's `outcome` replaces that day's `previousOutcome`. */
export function isBetterCallOutcome(outcome, previousOutcome) {
  return (
    CALL_OUTCOMES.indexOf(outcome) > CALL_OUTCOMES.indexOf(previousOutcome)
  );
}

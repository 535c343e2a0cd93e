const US_TIME_ZONES = {
  'America/New_York': { name: 'Eastern Time', abbreviation: 'ET' },
  'America/Chicago': { name: 'Central Time', abbreviation: 'CT' },
  'America/Denver': { name: 'Mountain Time', abbreviation: 'MT' },
  'America/Phoenix': { name: 'Arizona Time', abbreviation: 'MST' },
  'America/Los_Angeles': { name: 'Pacific Time', abbreviation: 'PT' },
  'America/Anchorage': { name: 'Alaska Time', abbreviation: 'AKT' },
  'America/Adak': { name: 'Aleutian Time' },
  'Pacific/Honolulu': { name: 'Hawaii Time', abbreviation: 'HST' },
  'America/Puerto_Rico': { name: 'Atlantic Time', abbreviation: 'AST' },
  'Pacific/Guam': { name: 'Chamorro Time', abbreviation: 'ChST' },
  'Pacific/Pago_Pago': { name: 'Samoa Time', abbreviation: 'SST' },
};

/** Returns "Eastern Time", or for an unlisted zone its city, as in "Detroit time". */
export function formatTimeZone(timeZone) {
  const city = timeZone.split('/').at(-1).replace(/_/g, ' ');
  return US_TIME_ZONES[timeZone]?.name ?? `${city} time`;
}

export function abbreviateTimeZone(timeZone) {
  return US_TIME_ZONES[timeZone]?.abbreviation ?? formatTimeZone(timeZone);
}

/** Returns the phone's zone if the picker lists it, otherwise null. */
export function getDefaultTimeZone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone in US_TIME_ZONES ? timeZone : null;
}

/** Lists the US zones, and `savedTimeZone` when the API stored another. */
export function listTimeZoneOptions(savedTimeZone) {
  const timeZones = new Set([...Object.keys(US_TIME_ZONES), savedTimeZone]);
  return [...timeZones]
    .filter(Boolean)
    .map(value => ({ value, label: formatTimeZone(value) }));
}

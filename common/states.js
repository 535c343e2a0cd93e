/**
 * States, DC and the territories by postal code. `seatCount` is the number of
 * voting House seats in the 2020 apportionment; 0 means one delegate.
 */
export const STATES = {
  AL: { name: 'Alabama', fips: '01', seatCount: 7 },
  AK: { name: 'Alaska', fips: '02', seatCount: 1 },
  AS: { name: 'American Samoa', fips: '60', seatCount: 0 },
  AZ: { name: 'Arizona', fips: '04', seatCount: 9 },
  AR: { name: 'Arkansas', fips: '05', seatCount: 4 },
  CA: { name: 'California', fips: '06', seatCount: 52 },
  CO: { name: 'Colorado', fips: '08', seatCount: 8 },
  CT: { name: 'Connecticut', fips: '09', seatCount: 5 },
  DE: { name: 'Delaware', fips: '10', seatCount: 1 },
  DC: { name: 'District of Columbia', fips: '11', seatCount: 0 },
  FL: { name: 'Florida', fips: '12', seatCount: 28 },
  GA: { name: 'Georgia', fips: '13', seatCount: 14 },
  GU: { name: 'Guam', fips: '66', seatCount: 0 },
  HI: { name: 'Hawaii', fips: '15', seatCount: 2 },
  ID: { name: 'Idaho', fips: '16', seatCount: 2 },
  IL: { name: 'Illinois', fips: '17', seatCount: 17 },
  IN: { name: 'Indiana', fips: '18', seatCount: 9 },
  IA: { name: 'Iowa', fips: '19', seatCount: 4 },
  KS: { name: 'Kansas', fips: '20', seatCount: 4 },
  KY: { name: 'Kentucky', fips: '21', seatCount: 6 },
  LA: { name: 'Louisiana', fips: '22', seatCount: 6 },
  ME: { name: 'Maine', fips: '23', seatCount: 2 },
  MD: { name: 'Maryland', fips: '24', seatCount: 8 },
  MA: { name: 'Massachusetts', fips: '25', seatCount: 9 },
  MI: { name: 'Michigan', fips: '26', seatCount: 13 },
  MN: { name: 'Minnesota', fips: '27', seatCount: 8 },
  MS: { name: 'Mississippi', fips: '28', seatCount: 4 },
  MO: { name: 'Missouri', fips: '29', seatCount: 8 },
  MT: { name: 'Montana', fips: '30', seatCount: 2 },
  NE: { name: 'Nebraska', fips: '31', seatCount: 3 },
  NV: { name: 'Nevada', fips: '32', seatCount: 4 },
  NH: { name: 'New Hampshire', fips: '33', seatCount: 2 },
  NJ: { name: 'New Jersey', fips: '34', seatCount: 12 },
  NM: { name: 'New Mexico', fips: '35', seatCount: 3 },
  NY: { name: 'New York', fips: '36', seatCount: 26 },
  NC: { name: 'North Carolina', fips: '37', seatCount: 14 },
  ND: { name: 'North Dakota', fips: '38', seatCount: 1 },
  MP: { name: 'Northern Mariana Islands', fips: '69', seatCount: 0 },
  OH: { name: 'Ohio', fips: '39', seatCount: 15 },
  OK: { name: 'Oklahoma', fips: '40', seatCount: 5 },
  OR: { name: 'Oregon', fips: '41', seatCount: 6 },
  PA: { name: 'Pennsylvania', fips: '42', seatCount: 17 },
  PR: { name: 'Puerto Rico', fips: '72', seatCount: 0 },
  RI: { name: 'Rhode Island', fips: '44', seatCount: 2 },
  SC: { name: 'South Carolina', fips: '45', seatCount: 7 },
  SD: { name: 'South Dakota', fips: '46', seatCount: 1 },
  TN: { name: 'Tennessee', fips: '47', seatCount: 9 },
  TX: { name: 'Texas', fips: '48', seatCount: 38 },
  VI: { name: 'U.S. Virgin Islands', fips: '78', seatCount: 0 },
  UT: { name: 'Utah', fips: '49', seatCount: 4 },
  VT: { name: 'Vermont', fips: '50', seatCount: 1 },
  VA: { name: 'Virginia', fips: '51', seatCount: 11 },
  WA: { name: 'Washington', fips: '53', seatCount: 10 },
  WV: { name: 'West Virginia', fips: '54', seatCount: 2 },
  WI: { name: 'Wisconsin', fips: '55', seatCount: 8 },
  WY: { name: 'Wyoming', fips: '56', seatCount: 1 },
};

export const STATE_CODES = Object.keys(STATES);

/** The district number of an at-large member or a delegate. */
export const AT_LARGE_DISTRICT = 0;

export function hasSenators(state) {
  return STATES[state].seatCount > 0;
}

export function listDistricts(state) {
  const { seatCount } = STATES[state];
  if (seatCount <= 1) {
    return [AT_LARGE_DISTRICT];
  }
  return Array.from({ length: seatCount }, (_, index) => index + 1);
}

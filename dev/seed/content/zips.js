/** The address of the test logins. */
export const HOME_ADDRESS = { zip: '10001', state: 'NY', district: 12 };

export const DISTRICT_ZIPS = [
  { ...HOME_ADDRESS, share: 1 },
  { zip: '12207', state: 'NY', district: 20, share: 1 },
  { zip: '19103', state: 'PA', district: 3, share: 1 },
  { zip: '30303', state: 'GA', district: 5, share: 1 },
  { zip: '48226', state: 'MI', district: 13, share: 1 },
  { zip: '80202', state: 'CO', district: 1, share: 1 },
  { zip: '98101', state: 'WA', district: 7, share: 1 },
  // An at-large seat.
  { zip: '05401', state: 'VT', district: 0, share: 1 },
  // A delegate and no senators.
  { zip: '20001', state: 'DC', district: 0, share: 1 },
  // Split between two districts.
  { zip: '43125', state: 'OH', district: 15, share: 0.8 },
  { zip: '43125', state: 'OH', district: 2, share: 0.2 },
  // Split between two states.
  { zip: '38769', state: 'MS', district: 2, share: 0.9 },
  { zip: '38769', state: 'AR', district: 1, share: 0.1 },
];

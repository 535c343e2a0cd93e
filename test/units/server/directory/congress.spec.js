import { getCongressStartDate } from '../../../../server/directory/status.js';

test.each([
  ['2026-01-02', '2025-01-03'],
  ['2026-06-15', '2025-01-03'],
  ['2027-01-02', '2025-01-03'],
  ['2027-01-03', '2027-01-03'],
])('the Congress sitting on %s began on %s', (date, startDate) => {
  expect(getCongressStartDate(date)).toBe(startDate);
});

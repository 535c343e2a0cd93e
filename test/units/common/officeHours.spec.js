import { jest } from '@jest/globals';
import { getOfficeClosure } from '@townbell/common/officeHours.js';
import fc from 'fast-check';

test.each([
  '2027-01-08T09:00:00-05:00',
  '2027-01-08T16:59:59-05:00',
  '2027-07-07T09:00:00-04:00',
  '2027-05-24T12:00:00-04:00',
])('offices are open at %s', now => {
  expect(getOfficeClosure(new Date(now))).toBeNull();
});

test.each([
  ['before opening', '2027-01-08T08:59-05:00', '2027-01-08T09:00-05:00'],
  ['at midnight', '2027-01-08T00:00-05:00', '2027-01-08T09:00-05:00'],
  ['late in the evening', '2027-01-07T23:00-05:00', '2027-01-08T09:00-05:00'],
  ['on Friday evening', '2027-01-08T17:00-05:00', '2027-01-11T09:00-05:00'],
  ['before a long weekend', '2027-01-15T18:00-05:00', '2027-01-19T09:00-05:00'],
  ['before clocks change', '2027-03-13T12:00-05:00', '2027-03-15T09:00-04:00'],
])('%s (%s) they next open at %s', (_, now, opensAt) => {
  expect(getOfficeClosure(new Date(now))).toEqual({
    opensAt: new Date(opensAt),
    holidayName: null,
  });
});

test.each([
  ['2027-01-01', "New Year's Day"],
  ['2027-01-18', 'Martin Luther King Jr. Day'],
  ['2027-02-15', "Presidents' Day"],
  ['2027-05-31', 'Memorial Day'],
  ['2027-06-18', 'Juneteenth'],
  ['2027-07-05', 'Independence Day'],
  ['2027-09-06', 'Labor Day'],
  ['2027-10-11', 'Columbus Day'],
  ['2027-11-11', 'Veterans Day'],
  ['2027-11-25', 'Thanksgiving'],
  ['2027-12-24', 'Christmas'],
  ['2027-12-31', "New Year's Day"],
])('on %s they are closed for %s', (date, holidayName) => {
  expect(getOfficeClosure(new Date(`${date}T17:00Z`))).toMatchObject({
    holidayName,
  });
});

describe('when midnight is formatted as hour 24, as by Hermes on Android', () => {
  beforeEach(() => {
    const { prototype } = Intl.DateTimeFormat;
    const getFormat = Object.getOwnPropertyDescriptor(prototype, 'format').get;
    jest.spyOn(prototype, 'format', 'get').mockImplementation(function () {
      return instant => getFormat.call(this)(instant).replace(/^00?$/, '24');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test('offices open that same morning', () => {
    const { opensAt } = getOfficeClosure(new Date('2027-01-08T00:30-05:00'));

    expect(opensAt).toEqual(new Date('2027-01-08T09:00-05:00'));
  });
});

test('opensAt is a future instant at which offices go from closed to open', () => {
  const instantArbitrary = fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instantArbitrary.filter(getOfficeClosure), now => {
      const { opensAt } = getOfficeClosure(now);

      expect(opensAt.getTime()).toBeGreaterThan(now.getTime());
      expect(getOfficeClosure(opensAt)).toBeNull();
      expect(getOfficeClosure(new Date(opensAt - 1))).toMatchObject({
        opensAt,
      });
    }),
  );
});

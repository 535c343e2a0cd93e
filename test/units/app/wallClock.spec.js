import fc from 'fast-check';

import {
  addToWallClock,
  joinWallClock,
  splitWallClock,
  subtractWallClocks,
} from '../../../src/utils/wallClock';

const wallClockArbitrary = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().replace(/:[\d.]+Z$/, ''));

test('joinWallClock inverts splitWallClock', () => {
  fc.assert(
    fc.property(wallClockArbitrary, wallClock => {
      expect(joinWallClock(splitWallClock(wallClock))).toBe(wallClock);
    }),
  );
});

test('addToWallClock inverts subtractWallClocks', () => {
  fc.assert(
    fc.property(wallClockArbitrary, wallClockArbitrary, (start, end) => {
      expect(addToWallClock(start, subtractWallClocks(end, start))).toBe(end);
    }),
  );
});

import {
  fillTemplate,
  findUnknownPlaceholders,
} from '@townbell/common/placeholders.js';
import fc from 'fast-check';

const user = { displayName: 'Sam Rivera', zip: '01223' };
const official = {
  lastName: 'Raman',
  chamber: 'house',
  state: 'NY',
  socialHandle: 'RepRaman',
};

test.each([
  ['senate', 'NY', 'Senator Raman'],
  ['house', 'NY', 'Representative Raman'],
  ['house', 'DC', 'Delegate Raman'],
  ['house', 'PR', 'Resident Commissioner Raman'],
])('{official} for chamber %s in %s is "%s"', (chamber, state, expected) => {
  expect(
    fillTemplate('{official}', {
      user,
      official: { ...official, chamber, state },
    }),
  ).toBe(expected);
});

test('every occurrence of every placeholder is filled', () => {
  expect(fillTemplate('{name} {zip} {handle} {zip}', { user, official })).toBe(
    'Sam Rivera 01223 @RepRaman 01223',
  );
});

test('any display name is inserted literally', () => {
  fc.assert(
    fc.property(fc.string(), displayName => {
      expect(
        fillTemplate("I'm {name}.", {
          user: { ...user, displayName },
          official,
        }),
      ).toBe(`I'm ${displayName}.`);
    }),
    { examples: [['$1 $& {zip}']] },
  );
});

test('each unknown placeholder is reported once', () => {
  expect(findUnknownPlaceholders('{name} {city} {Name} {city}')).toEqual([
    '{city}',
    '{Name}',
  ]);
});

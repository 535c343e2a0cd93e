import { getInitials } from '../../../src/utils/initials';

test.each([
  ['Clean Water Now', 'CW'],
  ['Rep. Priya Raman', 'PR'],
  ['Office of Sen. Dana Okafor', 'DO'],
  ['Senator Okafor', 'O'],
  ['Del Harris', 'DH'],
  ['Parks & Trails', 'PT'],
  ['🌳 friends', '🌳F'],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { hashText } from '../../server/accounts/hashing.js';
import { TEST_LOGINS } from '../testLogins.js';
import { buildName } from './content/names.js';
import { DISTRICT_ZIPS, HOME_ADDRESS } from './content/zips.js';
import { insertRows } from './insertRows.js';

const GENERATED_USER_COUNT = 300;
const CITIZEN_FRIEND_COUNT = 8;

/** A LIKE pattern for the addresses that generateUser assigns. */
export const GENERATED_EMAIL_PATTERN = 'person%@townbell.test';

/** Accounts and publishers are older than all seeded activity. */
export const ACCOUNT_AGE_DAYS = 60;

function buildUser(fields, { zip, state, district }, now) {
  return {
    id: randomUUID(),
    authId: hashText(fields.email),
    role: 'citizen',
    visibilityDefault: 'friends',
    zip,
    state,
    district,
    isOnboarded: true,
    createdAt: subDays(now, ACCOUNT_AGE_DAYS),
    ...fields,
  };
}

function generateUser(index, { random, now }) {
  const fields = {
    email: `person${index + 1}@townbell.test`,
    displayName: buildName(index).name,
    visibilityDefault: random.drawItem([
      'public',
      'public',
      'public',
      'friends',
      'private',
    ]),
  };
  return buildUser(fields, random.drawItem(DISTRICT_ZIPS), now);
}

/** Gives `citizen` friends, one incoming request and one outgoing request. */
function buildFriendships(citizen, users, now) {
  const [requester, addressee] = users.slice(CITIZEN_FRIEND_COUNT);
  const friendships = [
    ...users.slice(0, CITIZEN_FRIEND_COUNT).map(friend => ({
      requesterId: friend.id,
      addresseeId: citizen.id,
      status: 'accepted',
    })),
    { requesterId: requester.id, addresseeId: citizen.id, status: 'pending' },
    { requesterId: citizen.id, addresseeId: addressee.id, status: 'pending' },
  ];
  return friendships.map(friendship => ({ ...friendship, createdAt: now }));
}

/** Returns the test logins as `loginByRole`, and everyone else as `users`. */
export async function seedUsers({ transaction, random, now }) {
  const loginByRole = Object.fromEntries(
    TEST_LOGINS.map(login => [login.role, buildUser(login, HOME_ADDRESS, now)]),
  );
  const users = Array.from({ length: GENERATED_USER_COUNT }, (_, index) =>
    generateUser(index, { random, now }),
  );
  await insertRows(transaction, 'users', [
    ...Object.values(loginByRole),
    ...users,
  ]);
  await insertRows(
    transaction,
    'friendships',
    buildFriendships(loginByRole.citizen, users, now),
  );
  return { loginByRole, users };
}

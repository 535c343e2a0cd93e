import { DAY_MS, HOUR_MS } from '@townbell/common/constants.js';

import {
  createEvent,
  createRespondents,
  fetchEvent,
  fetchNoticeTitles,
  fetchRsvpStatuses,
  sendRsvp,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const PROMOTION_TITLE = 'A spot opened up';

const server = setUpTestServer();
let publisher;
beforeAll(async () => {
  publisher = await createPublisher(server);
});

function createUsers(userCount) {
  return Promise.all(
    Array.from({ length: userCount }, () => createUser(server)),
  );
}

/** Returns a one-seat event and its users: the first is going, the rest wait. */
async function createFullEvent(userCount) {
  const event = await createEvent(server, publisher, { capacity: 1 });
  const users = await createRespondents(
    server,
    event,
    Array(userCount).fill('going'),
  );
  return { event, users };
}

test('field case: three people RSVP at once for two seats', async () => {
  const event = await createEvent(server, publisher, { capacity: 2 });
  const users = await createUsers(3);

  const rsvps = await Promise.all(users.map(user => sendRsvp(user, event)));

  expect(rsvps.map(rsvp => rsvp.status).sort()).toEqual([
    'going',
    'going',
    'waitlist',
  ]);
  expect(await fetchEvent(users[0], event)).toMatchObject({
    goingCount: 2,
    waitlistCount: 1,
  });
});

test('field case: raising the capacity of a full event promotes and notifies in order', async () => {
  const { event, users } = await createFullEvent(4);

  const { body } = await publisher.editor
    .patch(`/v1/events/${event.id}`, { capacity: 3 })
    .expect(200);

  expect(body).toMatchObject({ goingCount: 3, waitlistCount: 1 });
  expect(await fetchRsvpStatuses(users, event)).toEqual([
    'going',
    'going',
    'going',
    'waitlist',
  ]);
  expect(await fetchNoticeTitles(users, event)).toEqual([
    [],
    [PROMOTION_TITLE],
    [PROMOTION_TITLE],
    [],
  ]);
});

test('clearing the capacity promotes the whole waitlist', async () => {
  const { event, users } = await createFullEvent(3);

  await publisher.editor.patch(`/v1/events/${event.id}`, { capacity: null });

  expect(await fetchRsvpStatuses(users, event)).toEqual([
    'going',
    'going',
    'going',
  ]);
});

test.each(['cancelled', 'maybe'])(
  'changing going to %s promotes the earliest waitlisted user',
  async status => {
    const { event, users } = await createFullEvent(3);
    const waitlistedUsers = users.slice(1);

    await sendRsvp(users[0], event, status);

    expect(await fetchRsvpStatuses(waitlistedUsers, event)).toEqual([
      'going',
      'waitlist',
    ]);
    expect(await fetchNoticeTitles(waitlistedUsers, event)).toEqual([
      [PROMOTION_TITLE],
      [],
    ]);
  },
);

test('repeating going on a full event keeps the seat', async () => {
  const { event, users } = await createFullEvent(2);

  expect((await sendRsvp(users[0], event)).status).toBe('going');
});

test('repeating going keeps the waitlist position', async () => {
  const { event, users } = await createFullEvent(3);

  await sendRsvp(users[1], event);

  expect((await fetchEvent(users[1], event)).myRsvp.waitlistPosition).toBe(1);
});

test('leaving and rejoining the waitlist moves a user to its end', async () => {
  const { event, users } = await createFullEvent(3);

  await sendRsvp(users[1], event, 'cancelled');
  await sendRsvp(users[1], event);

  expect((await fetchEvent(users[1], event)).myRsvp.waitlistPosition).toBe(2);
});

test('a new RSVP cannot take a seat that is freed at the same time', async () => {
  const { event, users } = await createFullEvent(2);
  const newUsers = await createUsers(8);

  await Promise.all([
    sendRsvp(users[0], event, 'cancelled'),
    ...newUsers.map(user => sendRsvp(user, event)),
  ]);

  expect(await fetchEvent(users[1], event)).toMatchObject({
    myRsvp: { status: 'going' },
    goingCount: 1,
    waitlistCount: 8,
  });
});

test('a client cannot request the waitlist status', async () => {
  const { event, users } = await createFullEvent(1);

  const { body } = await users[0]
    .put(`/v1/events/${event.id}/rsvp`, { status: 'waitlist' })
    .expect(400);

  expect(body.error.fields).toHaveProperty('status');
});

test('an event in progress takes RSVPs', async () => {
  const event = await createEvent(server, publisher, {
    startsAt: new Date(server.clock.now() - HOUR_MS),
  });

  expect((await sendRsvp(await createUser(server), event)).status).toBe(
    'going',
  );
});

test.each([
  ['draft', 404],
  ['removed', 404],
  ['cancelled', 409],
])('an RSVP to a %s event gets %i', async (status, expectedStatus) => {
  const event = await createEvent(server, publisher, { status });
  const user = await createUser(server);

  const response = await user.put(`/v1/events/${event.id}/rsvp`, {
    status: 'going',
  });

  expect(response.status).toBe(expectedStatus);
});

test('the RSVPs of a past event are read-only', async () => {
  const { event, users } = await createFullEvent(2);
  await server.advanceTime(8 * DAY_MS);

  const { body } = await users[0]
    .put(`/v1/events/${event.id}/rsvp`, { status: 'cancelled' })
    .expect(409);

  expect(body.error.message).toBe('This event has ended.');
  expect(await fetchRsvpStatuses(users, event)).toEqual(['going', 'waitlist']);
});

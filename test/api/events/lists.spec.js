import { DAY_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { createEvent } from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let publisher;
let citizen;

beforeEach(async () => {
  await server.database.query(sql`DELETE FROM events`);
  publisher = await createPublisher(server);
  citizen = await createUser(server);
});

function getTimeInDays(dayCount) {
  return new Date(server.clock.now().getTime() + dayCount * DAY_MS);
}

/** Creates an event for each title, on consecutive days from tomorrow. */
async function createEvents(overridesByTitle) {
  for (const [index, [title, overrides]] of Object.entries(
    overridesByTitle,
  ).entries()) {
    await createEvent(server, publisher, {
      title,
      startsAt: getTimeInDays(index + 1),
      ...overrides,
    });
  }
}

async function fetchTitles(user, path) {
  const { body } = await user.get(path).expect(200);
  return body.items.map(event => event.title);
}

describe('with events in two states and online', () => {
  beforeEach(() =>
    createEvents({
      Albany: { state: 'NY' },
      Dayton: { state: 'OH' },
      Webinar: { online: true, state: 'TX' },
    }),
  );

  test("the list defaults to the user's state and online events", async () => {
    expect(await fetchTitles(citizen, '/v1/events')).toEqual([
      'Albany',
      'Webinar',
    ]);
  });

  test('the state parameter overrides the default', async () => {
    expect(await fetchTitles(citizen, '/v1/events?state=OH')).toEqual([
      'Dayton',
      'Webinar',
    ]);
  });

  test('a user without a state sees every state', async () => {
    const user = await createUser(server, { state: null, district: null });

    expect(await fetchTitles(user, '/v1/events')).toEqual([
      'Albany',
      'Dayton',
      'Webinar',
    ]);
  });

  test('the from parameter omits events that end before it', async () => {
    const from = getTimeInDays(2).toISOString();

    expect(await fetchTitles(citizen, `/v1/events?from=${from}`)).toEqual([
      'Webinar',
    ]);
  });
});

test('the list holds only published events that have not ended, soonest first', async () => {
  await createEvents({
    Upcoming: {},
    Started: { startsAt: getTimeInDays(-1), endsAt: getTimeInDays(1) },
    Ended: { startsAt: getTimeInDays(-1) },
    Draft: { status: 'draft' },
    Cancelled: { status: 'cancelled' },
    Removed: { status: 'removed' },
  });

  expect(await fetchTitles(citizen, '/v1/events')).toEqual([
    'Started',
    'Upcoming',
  ]);
});

test("the editor's list holds the publisher's own events in every status", async () => {
  await createEvents({
    Draft: { status: 'draft', createdAt: getTimeInDays(-1) },
    Removed: { status: 'removed', createdAt: getTimeInDays(-2) },
  });
  await createEvent(
    server,
    await createPublisher(server, { name: 'Fair Vote League' }),
  );

  expect(
    await fetchTitles(
      publisher.editor,
      `/v1/publishers/${publisher.id}/events`,
    ),
  ).toEqual(['Draft', 'Removed']);
});

test.each(['/v1/events', '/v1/publishers/:id/events'])(
  '%s pages through equal timestamps',
  async route => {
    const times = { startsAt: getTimeInDays(1), createdAt: getTimeInDays(0) };
    await createEvents({ A: times, B: times, C: times });
    const path = `${route.replace(':id', publisher.id)}?limit=2`;

    const { body: firstPage } = await publisher.editor.get(path);
    const { body: lastPage } = await publisher.editor.get(
      `${path}&cursor=${firstPage.nextCursor}`,
    );

    const events = [...firstPage.items, ...lastPage.items];
    expect(events.map(event => event.title).sort()).toEqual(['A', 'B', 'C']);
    expect(lastPage.nextCursor).toBeNull();
  },
);

import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@townbell/common/constants.js';

import { raw, sql } from '../../../server/platform/database.js';
import { loadWholeFeed } from '../../support/feedClient.js';
import { publishAction } from '../../support/fixtures/actions.js';
import {
  postCompletion,
  readCounters,
  recountCompletions,
} from '../../support/fixtures/completions.js';
import {
  createEvent,
  fetchNoticeTitles,
  fetchRsvpStatuses,
  sendRsvp,
} from '../../support/fixtures/events.js';
import { createFriendship } from '../../support/fixtures/friendships.js';
import { postLetter } from '../../support/fixtures/letters.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const PROFILE = {
  email: 'odalys.q@example.test',
  displayName: 'Odalys Quarrington',
  street: '77 Wintergreen Lane',
};
const SIGNATURE_TEXT = Object.values(PROFILE).join(', ');

const server = setUpTestServer();
let officials;
beforeAll(async () => {
  officials = await createNewYorkDelegation(server);
});

/** Lists the tables of every schema in which some row contains one of `texts`. */
async function findTablesContaining(texts) {
  const tables = await server.database.query(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  // A bytea column is hexadecimal in a row's text.
  const patterns = texts.flatMap(text => [
    `%${text}%`,
    `%${Buffer.from(text).toString('hex')}%`,
  ]);
  const matches = await Promise.all(
    tables.map(({ name }) =>
      server.database.queryOne(sql`
        SELECT FROM ${raw(name)} AS record WHERE record::text ILIKE ANY(${patterns}) LIMIT 1`),
    ),
  );
  return tables.filter((_, index) => matches[index]).map(({ name }) => name);
}

async function createScenario() {
  const publisher = await createPublisher(server);
  const user = await createUser(server, PROFILE);
  const friend = await createUser(server);
  await createFriendship(server, user, friend);
  await user.put(`/v1/publishers/${publisher.id}/follow`).expect(200);
  return {
    user,
    friend,
    publisher,
    otherPublisher: await createPublisher(server, { name: 'Fair Vote League' }),
    action: await publishAction(publisher),
    event: await createEvent(server, publisher, { capacity: 1 }),
  };
}

/** Returns one unsent request for each kind of data that is stored about `user`. */
function buildWriteRequests({
  user,
  friend,
  publisher,
  otherPublisher,
  action,
  event,
}) {
  const letter = { subject: SIGNATURE_TEXT, body: SIGNATURE_TEXT };
  return [
    user.patch('/v1/me', { street: PROFILE.street }),
    user.put('/v1/me/device', { token: randomUUID() }),
    user.put(`/v1/publishers/${otherPublisher.id}/follow`),
    user.post('/v1/publishers', {
      type: 'organization',
      name: `Friends of ${PROFILE.displayName}`,
      bio: SIGNATURE_TEXT,
      website: 'https://friends.test/',
    }),
    user.post('/v1/friend-requests', { userId: publisher.editor.id }),
    user.put(`/v1/blocks/${otherPublisher.editor.id}`),
    postCompletion(user, action, { name: PROFILE.displayName }),
    postCompletion(user, action, {
      method: 'call',
      officialId: officials.okafor.id,
    }),
    postLetter(user, action, [officials.okafor], letter),
    postLetter(user, action, [officials.okafor], { ...letter, method: 'fax' }),
    user.put(`/v1/events/${event.id}/rsvp`, { status: 'going' }),
    user.post('/v1/reports', {
      targetType: 'event',
      targetId: event.id,
      reason: SIGNATURE_TEXT,
    }),
    friend.post('/v1/reports', {
      targetType: 'user',
      targetId: user.id,
      reason: SIGNATURE_TEXT,
    }),
  ];
}

describe('after a user who has used every feature deletes their account', () => {
  let scenario;
  let tablesBeforeDeletion;

  beforeAll(async () => {
    scenario = await createScenario();
    const { user, friend, action, event } = scenario;
    await server.anonymous
      .post('/v1/auth/code', { email: user.email })
      .expect(204);
    await postLetter(user, action, [officials.raman]).expect(201);
    await server.waitForJobs();
    // The next letters stay queued, with retry jobs.
    server.mailbox.isRefusingLetters = true;
    for (const request of buildWriteRequests(scenario)) {
      expect((await request).ok).toBe(true);
    }
    await postCompletion(friend, action, { visibility: 'private' }).expect(201);
    await sendRsvp(friend, event);
    await server.waitForJobs();
    tablesBeforeDeletion = await findTablesContaining(Object.values(PROFILE));

    await user.delete('/v1/me').expect(204);
    server.mailbox.isRefusingLetters = false;
  });

  test('no table, the job queue included, holds their email, name or street', async () => {
    expect(tablesBeforeDeletion).toEqual([
      'public.completions',
      'public.outbound_messages',
      'public.publishers',
      'public.reports',
      'public.users',
    ]);
    expect(await findTablesContaining(Object.values(PROFILE))).toEqual([]);
  });

  test('no record of their activity holds their id', async () => {
    // A delivery cursor, an expiring key and the emptied user row.
    const allowedTables = [
      'public.push_messages',
      'public.rate_limits',
      'public.users',
    ];

    const tables = await findTablesContaining([scenario.user.id]);

    expect(tables.filter(table => !allowedTables.includes(table))).toEqual([]);
  });

  test('the counts are unchanged and equal a recount', async () => {
    const expectedCounts = { completionCount: 2, signerCount: 2 };

    expect(await readCounters(server.database, scenario.action)).toEqual(
      expectedCounts,
    );
    expect(await recountCompletions(server.database, scenario.action)).toEqual(
      expectedCounts,
    );
  });

  test('their token is refused', async () => {
    expect((await scenario.user.get('/v1/me')).status).toBe(401);
  });

  test.each(['friends', 'community'])('the %s feed omits them', async feed => {
    expect(await loadWholeFeed(scenario.friend, feed)).toEqual([]);
  });

  test('their seat goes to the waitlist', async () => {
    const { friend, event } = scenario;

    expect(await fetchRsvpStatuses([friend], event)).toEqual(['going']);
    expect(await fetchNoticeTitles([friend], event)).toEqual([
      ['A spot opened up'],
    ]);
  });

  test('their queued letters are never sent', async () => {
    const messageCount = server.mailbox.messages.length;

    await server.advanceTime(HOUR_MS);
    await server.waitForJobs();

    expect(server.mailbox.messages).toHaveLength(messageCount);
  });
});

test('a deleted address signs in to a new, empty account', async () => {
  const { id, email, ...client } = await createUser(server);
  await client.delete('/v1/me').expect(204);

  await server.anonymous.post('/v1/auth/code', { email }).expect(204);
  const code = server.mailbox.findLatestCode(email);
  const { body } = await server.anonymous.post('/v1/auth/token', {
    email,
    code,
  });

  expect(body.user).toMatchObject({
    id: expect.not.stringMatching(id),
    displayName: null,
  });
});

test.each([0, 3, 6, 9, 12])(
  'a deletion at index %i among simultaneous writes leaves no personal data',
  async index => {
    const scenario = await createScenario();
    const requests = buildWriteRequests(scenario).toSpliced(
      index,
      0,
      scenario.user.delete('/v1/me'),
    );

    const responses = await Promise.all(requests);

    expect(
      responses
        .filter(response => response.serverError)
        .map(response => response.req.path),
    ).toEqual([]);
    expect(await findTablesContaining(Object.values(PROFILE))).toEqual([]);
  },
);

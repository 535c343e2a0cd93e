import { sql } from '../../../server/platform/database.js';
import { createLogger } from '../../../server/platform/logger.js';
import { createAction } from '../../support/fixtures/actions.js';
import {
  LETTER_BODY,
  postLetter,
  queueLetter,
} from '../../support/fixtures/letters.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { enqueueJob } from '../../../server/platform/jobs.js';
import {
  ALLOWED_ROLES_BY_ACCESS,
  prepareRoute,
  ROUTES,
  sendRouteRequest,
} from '../../support/routes/index.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const REQUEST_LOG_KEYS = [
  'level',
  'time',
  'pid',
  'hostname',
  'method',
  'route',
  'status',
  'durationMs',
];
const ID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-/;

const lines = [];
const server = setUpTestServer({
  logger: createLogger({ write: line => lines.push(line) }),
  messageSender: {
    // Mail servers quote addresses and content in their refusals.
    async send(channel, to, body) {
      const response = `550 ${to} ${JSON.stringify(body)}\n    at ${body.replyTo}`;
      throw Object.assign(new Error(response), { response, responseCode: 550 });
    },
  },
});
let official;
let user;
let action;

beforeAll(async () => {
  official = (await createNewYorkDelegation(server)).okafor;
  action = await createAction(server, await createPublisher(server));
});

beforeEach(async () => {
  user = await createUser(server);
  lines.length = 0;
});

async function expectLoggedWithoutPersonalData(message) {
  await waitUntil(() => lines.some(line => line.includes(message)));
  const log = lines.join('');
  for (const text of [
    user.token,
    user.email,
    user.displayName,
    official.email,
    LETTER_BODY,
  ]) {
    expect(log).not.toContain(text);
  }
  expect(log).not.toMatch(ID_PATTERN);
}

test('a request to any route logs only its method, route pattern, status and duration', async () => {
  for (const route of ROUTES) {
    const [role] = ALLOWED_ROLES_BY_ACCESS[route.access];
    const { client, request } = await prepareRoute(
      { server, official },
      route,
      role,
    );
    await sendRouteRequest(client, route, request).expect(route.successStatus);
  }
  await server.waitForJobs();

  const entries = lines
    .map(line => JSON.parse(line))
    .filter(entry => entry.msg !== 'MessageSender refused a letter');
  expect(new Set(entries.flatMap(Object.keys))).toEqual(
    new Set(REQUEST_LOG_KEYS),
  );
  expect(
    new Set(entries.map(({ method, route }) => `${method} ${route}`)),
  ).toEqual(new Set(ROUTES.map(route => route.name)));
});

test('an unknown path is not logged', async () => {
  await user.get(`/v1/${user.email}?token=${user.token}`).expect(404);

  await expectLoggedWithoutPersonalData('"status":404');
});

test("a refused letter is logged without the mail server's reply", async () => {
  await queueLetter(user, action, official);

  await expectLoggedWithoutPersonalData('MessageSender refused a letter');
});

test('a database error is logged without the row that it quotes', async () => {
  await server.database.query(
    sql`ALTER TABLE outbound_messages ADD CHECK (subject <> 'Rejected subject')`,
  );

  await postLetter(user, action, [official], {
    subject: 'Rejected subject',
  }).expect(500);

  await expectLoggedWithoutPersonalData('Request failed');
});

test('a failed job is logged without its payload or error message', async () => {
  await enqueueJob(server.database, 'sendPush', { messageId: user.email });

  await expectLoggedWithoutPersonalData('Job worker error');
});

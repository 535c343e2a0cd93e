import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { openLiveFeeds } from '../../support/feedClient.js';
import { createAction } from '../../support/fixtures/actions.js';
import { postCompletion } from '../../support/fixtures/completions.js';
import {
  createEvent,
  createRespondents,
  fetchRsvpStatuses,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { sendReport } from '../../support/fixtures/reports.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let admin;
let publisher;
beforeAll(async () => {
  admin = await createUser(server, { role: 'admin' });
  publisher = await createPublisher(server);
});

async function suspendUser(user) {
  const report = await sendReport(admin, 'user', user);
  await admin.post(`/v1/admin/reports/${report.id}/suspend`).expect(200);
}

test("suspension revokes the user's token", async () => {
  const user = await createUser(server);

  await suspendUser(user);

  expect((await user.get('/v1/me')).status).toBe(401);
});

test("suspension closes the user's sockets", async () => {
  const user = await createUser(server);
  const socket = await connectSocket(server, user);
  const disconnectReason = new Promise(resolve =>
    socket.once('disconnect', resolve),
  );

  await suspendUser(user);

  expect(await disconnectReason).toBe('io server disconnect');
});

test('a suspended user cannot sign in again', async () => {
  const user = await createUser(server);
  const { email } = user;
  await suspendUser(user);

  await server.anonymous.post('/v1/auth/code', { email }).expect(204);
  const code = server.mailbox.findLatestCode(email);
  const { body } = await server.anonymous
    .post('/v1/auth/token', { email, code })
    .expect(403);

  expect(body.error.code).toBe('account_suspended');
});

test("a suspended user's seat goes to the waitlist", async () => {
  const event = await createEvent(server, publisher, { capacity: 1 });
  const [seatedUser, waitlistedUser] = await createRespondents(server, event, [
    'going',
    'going',
  ]);

  await suspendUser(seatedUser);

  expect(await fetchRsvpStatuses([waitlistedUser], event)).toEqual(['going']);
});

test("suspension takes the user's rows off an open Community feed", async () => {
  const user = await createUser(server);
  const feeds = await openLiveFeeds(server, await createUser(server));
  await postCompletion(user, await createAction(server, publisher)).expect(201);
  await feeds.socket.waitForPayload(SERVER_EVENTS.activityNew);

  await suspendUser(user);

  await feeds.socket.waitForPayload(SERVER_EVENTS.activityRemove);
  expect(await feeds.listItems('community')).toEqual([]);
});

import { createApiClient } from '../../support/apiClient.js';
import { publishAction } from '../../support/fixtures/actions.js';
import {
  createFollowedPublisher,
  createFollower,
  listInbox,
} from '../../support/fixtures/push.js';
import { connectSocket } from '../../support/socketClient.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let otherProcess;

beforeAll(async () => {
  server = await startTestServer();
  otherProcess = await startServerProcess({
    databaseUrl: server.databaseUrl,
    smtpUrl: server.mailbox.url,
  });
});

afterAll(async () => {
  await otherProcess.stop();
  await server.stop();
});

// Either process may run the job, so there is a follower on each.
test('a publish on one process reaches followers on both', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const localSocket = await connectSocket(server, follower);
  const remoteSocket = await connectSocket(
    otherProcess,
    await createFollower(server, publisher),
  );

  const action = await publishAction(publisher);

  expect((await localSocket.waitForPayload('push:new')).data.actionId).toBe(
    action.id,
  );
  expect((await remoteSocket.waitForPayload('push:new')).data.actionId).toBe(
    action.id,
  );
});

test('the cap is exact under simultaneous publishes on two processes', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const remotePublisher = {
    ...publisher,
    editor: createApiClient(otherProcess.url, publisher.editor.token),
  };

  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      publishAction(index % 2 === 0 ? publisher : remotePublisher),
    ),
  );
  await server.waitForJobs();

  expect(await listInbox(follower)).toHaveLength(3);
});

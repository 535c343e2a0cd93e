import { randomUUID } from 'node:crypto';

import { ANNOUNCEMENTS } from '../../server/platform/announcements.js';
import { createUser } from '../support/fixtures/users.js';
import { connectSocket } from '../support/socketClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startDatabaseProxy } from './support/databaseProxy.js';

let receiver;
let proxy;
let sender;

beforeAll(async () => {
  receiver = await startTestServer();
  proxy = await startDatabaseProxy(receiver.databaseUrl);
  sender = await startTestServer({ databaseUrl: proxy.url });
});

afterAll(async () => {
  await sender.stop();
  await proxy.close();
  await receiver.stop();
});

// 500 announcements exceed a NOTIFY, so they travel through the attachment table.
test.each([1, 500])(
  '%i announcements that failed to send arrive after the outage',
  async count => {
    const expectedPayloads = Array.from({ length: count }, () => ({
      userId: randomUUID(),
    }));
    const payloads = [];
    receiver.context.announcer.subscribe(ANNOUNCEMENTS.userChanged, batch =>
      payloads.push(...batch),
    );

    proxy.startOutage();
    expectedPayloads.forEach(payload =>
      sender.context.announcer.announce(ANNOUNCEMENTS.userChanged, payload),
    );
    sender.context.announcer.flushAnnouncements();
    await waitUntil(() => proxy.countRefusals() >= 10);
    proxy.endOutage();
    await waitUntil(() => payloads.length > 0);

    expect(payloads).toEqual(expectedPayloads);
  },
);

test('a large push has left for the other processes once its sends resolve', async () => {
  const user = await createUser(receiver);
  const socket = await connectSocket(receiver, user);
  const offlineUserIds = Array.from({ length: 500 }, () => randomUUID());

  await Promise.all(
    [user.id, ...offlineUserIds].map(userId =>
      sender.context.pushGateway.send(userId, 'Notice', 'Body', {}),
    ),
  );
  proxy.startOutage();
  const push = await socket.waitForPayload('push:new').finally(proxy.endOutage);

  expect(push).toEqual({ title: 'Notice', body: 'Body', data: {} });
});

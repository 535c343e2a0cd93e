import { DAY_MS, HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';
import fc from 'fast-check';

import { MAX_BATCH_SIZE } from '../../../server/push/batches.js';
import { acquireFanOutLock } from '../../../server/push/fanOut.js';
import { createAction, publishAction } from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  acknowledgePending,
  createFollowedPublisher,
  createFollower,
  insertFollowers,
  listInbox,
  publishAndSend,
  sendNotice,
} from '../../support/fixtures/push.js';
import { createUser } from '../../support/fixtures/users.js';
import { createListPushGateway } from '../../support/standIns/pushGateway.js';
import { setUpTestServer } from '../../support/testServer.js';

const gateway = createListPushGateway();
const server = setUpTestServer({ createPushGateway: () => gateway });

const listBodiesSentTo = user =>
  gateway.listPushesTo(user).map(push => push.body);

async function publishTitles(publisher, titles) {
  for (const title of titles) {
    await publishAction(publisher, { title });
  }
  await server.waitForJobs();
}

describe('recipients', () => {
  test("a follower's push names the publisher and links to the action", async () => {
    const { publisher, follower } = await createFollowedPublisher(server);

    const action = await publishAndSend(server, publisher);

    expect(gateway.listPushesTo(follower)).toEqual([
      {
        userId: follower.id,
        title: publisher.name,
        body: action.title,
        data: {
          notificationId: expect.any(String),
          url: `townbell://actions/${action.id}`,
          sentAt: expect.any(String),
          actionId: action.id,
          publisherId: publisher.id,
        },
      },
    ]);
  });

  test('a muted follower gets no push and no inbox entry', async () => {
    const publisher = await createPublisher(server);
    const follower = await createFollower(server, publisher, { notify: false });

    await publishAndSend(server, publisher);

    expect(gateway.listPushesTo(follower)).toEqual([]);
    expect(await listInbox(follower)).toEqual([]);
  });

  test("another publisher's follower gets no push", async () => {
    const { follower } = await createFollowedPublisher(server);

    await publishAndSend(server, await createPublisher(server));

    expect(gateway.listPushesTo(follower)).toEqual([]);
  });

  test('an audience larger than one batch gets one push each', async () => {
    const followerCount = MAX_BATCH_SIZE + 1;
    const publisher = await createPublisher(server);
    await insertFollowers(server, publisher, followerCount);

    const action = await publishAndSend(server, publisher);

    const pushes = gateway.pushes.filter(
      push => push.data.actionId === action.id,
    );
    expect(pushes).toHaveLength(followerCount);
    expect(new Set(pushes.map(push => push.userId)).size).toBe(followerCount);
  });

  test('a double publish sends one push', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const draft = await createAction(server, publisher, {
      state: 'draft',
      publishedAt: null,
    });
    const publishDraft = () =>
      publisher.editor.post(`/v1/actions/${draft.id}/publish`);

    await Promise.all([publishDraft(), publishDraft()]);
    await server.waitForJobs();

    expect(gateway.listPushesTo(follower)).toHaveLength(1);
  });

  test('an action that closes before its fan-out notifies nobody', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);

    await server.database.runTransaction(async transaction => {
      await acquireFanOutLock(transaction, publisher.id);
      const action = await publishAction(publisher);
      await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);
    });
    await server.waitForJobs();

    expect(await listInbox(follower)).toEqual([]);
  });
});

describe('daily cap', () => {
  test('the fourth push in 24 hours is not sent', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);

    await publishTitles(publisher, ['One', 'Two', 'Three', 'Four']);

    expect(listBodiesSentTo(follower).sort()).toEqual(['One', 'Three', 'Two']);
  });

  test('a new follower gets the push that is capped for the others', async () => {
    const { publisher } = await createFollowedPublisher(server);
    await publishTitles(publisher, ['One', 'Two', 'Three']);
    const newFollower = await createFollower(server, publisher);

    await publishTitles(publisher, ['Four']);

    expect(listBodiesSentTo(newFollower)).toEqual(['Four']);
  });

  test('each publisher has its own cap', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const otherPublisher = await createPublisher(server);
    await follower.put(`/v1/publishers/${otherPublisher.id}/follow`, {
      notify: true,
    });
    await publishTitles(publisher, ['One', 'Two', 'Three']);

    await publishTitles(otherPublisher, ['Other']);

    expect(listBodiesSentTo(follower)).toContain('Other');
  });

  test('a personal notice ignores the cap', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    await publishTitles(publisher, ['One', 'Two', 'Three']);

    await sendNotice(server, [follower], { body: 'A seat opened up.' });

    expect(listBodiesSentTo(follower)).toContain('A seat opened up.');
  });

  test('a push is sent exactly when fewer than 3 were sent in the last 24 hours', async () => {
    // No sum of these gaps is exactly 24 hours.
    const gapsInHours = fc.array(fc.constantFrom(0, 5, 10, 25), {
      minLength: 5,
      maxLength: 8,
    });

    await fc.assert(
      fc.asyncProperty(gapsInHours, async gaps => {
        const { publisher, follower } = await createFollowedPublisher(server);
        const expectedPushes = [];
        for (const [index, gap] of gaps.entries()) {
          await server.advanceTime(gap * HOUR_MS);
          const now = server.clock.now();
          const title = `Action ${index}`;
          if (
            expectedPushes.filter(push => now - push.sentAt < DAY_MS).length < 3
          ) {
            expectedPushes.push({ title, sentAt: now });
          }
          await publishTitles(publisher, [title]);
        }

        expect(listBodiesSentTo(follower)).toEqual(
          expectedPushes.map(push => push.title),
        );
      }),
      { numRuns: 6 },
    );
  });
});

describe('gateway', () => {
  test('a registered token reaches the gateway', async () => {
    const user = await createUser(server);
    const token = 'a'.repeat(32);

    await user.put('/v1/me/device', { token }).expect(204);

    expect(gateway.tokens).toContain(token);
  });

  test('a failing gateway does not fail the publish', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    gateway.refusedUserIds.add(follower.id);

    const action = await publishAndSend(server, publisher);

    expect((await follower.get(`/v1/actions/${action.id}`)).body.state).toBe(
      'published',
    );
  });

  test('only the refused pushes are retried', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const refusedFollower = await createFollower(server, publisher);
    gateway.refusedUserIds.add(refusedFollower.id);
    await publishAndSend(server, publisher);

    gateway.refusedUserIds.clear();
    await server.advanceTime(MINUTE_MS);
    await server.waitForJobs();

    expect(gateway.listPushesTo(refusedFollower)).toHaveLength(1);
    expect(gateway.listPushesTo(follower)).toHaveLength(1);
  });

  test('a refused push is not retried after its action closes', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    gateway.refusedUserIds.add(follower.id);
    const action = await publishAndSend(server, publisher);

    await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);
    gateway.refusedUserIds.clear();
    await server.advanceTime(MINUTE_MS);
    await server.waitForJobs();

    expect(gateway.listPushesTo(follower)).toEqual([]);
  });

  test('a refused push is not retried once the user has fetched it', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    gateway.refusedUserIds.add(follower.id);
    await publishAndSend(server, publisher);

    await acknowledgePending(follower);
    gateway.refusedUserIds.clear();
    await server.advanceTime(MINUTE_MS);
    await server.waitForJobs();

    expect(gateway.listPushesTo(follower)).toEqual([]);
  });
});

import { ACTIVITY_FEEDS } from '@townbell/common/feeds/ordering.js';

import { createApiClient } from '../../support/apiClient.js';
import { loadWholeFeed } from '../../support/feedClient.js';
import { postCompletion } from '../../support/fixtures/completions.js';
import { createFriendship } from '../../support/fixtures/friendships.js';
import { createUser } from '../../support/fixtures/users.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { changeVisibility, setUpFeedScenario } from './scenario.js';

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

/** 45 new friends of the viewer sign through `serverUrls`; a third then narrow. */
function runBurst(viewer, serverUrls) {
  const signAndNarrow = async index => {
    const user = await createUser(server);
    await createFriendship(server, user, viewer.user);
    const [signingClient, narrowingClient] = [index, index + 1].map(urlIndex =>
      createApiClient(serverUrls[urlIndex % serverUrls.length], user.token),
    );
    const { body } = await postCompletion(
      signingClient,
      scenario.action,
    ).expect(201);
    if (index % 3 === 0) {
      await changeVisibility(narrowingClient, body, 'private');
    }
  };
  return Promise.all(
    Array.from({ length: 45 }, (_, index) => signAndNarrow(index)),
  );
}

async function expectSameListsAsFreshLoad(viewer) {
  for (const feed of ACTIVITY_FEEDS) {
    const expectedItems = await loadWholeFeed(viewer.user, feed);
    expect(expectedItems.length).toBeGreaterThanOrEqual(30);
    expect(await viewer.waitForItems(feed, expectedItems)).toEqual(
      expectedItems,
    );
  }
}

test('a viewer whose socket dropped ends with the lists of a fresh load', async () => {
  const completion = await scenario.signPetition('public');
  const viewer = await scenario.openViewer(scenario.friend);

  server.context.io.sockets.sockets.get(viewer.socket.id).conn.close();
  await waitUntil(() => viewer.socket.disconnected);
  await changeVisibility(scenario.author, completion, 'private');
  await runBurst(viewer, [server.url]);
  await Promise.all([viewer.reconnect(), runBurst(viewer, [server.url])]);

  await expectSameListsAsFreshLoad(viewer);
});

test('viewers on two processes end with the lists of a fresh load', async () => {
  const otherProcess = await startServerProcess({
    databaseUrl: server.databaseUrl,
    smtpUrl: server.mailbox.url,
  });
  try {
    const viewers = [
      await scenario.openViewer(scenario.friend),
      await scenario.openViewer(scenario.friend, otherProcess),
    ];

    await runBurst(viewers[0], [server.url, otherProcess.url]);

    await Promise.all(viewers.map(expectSameListsAsFreshLoad));
  } finally {
    await otherProcess.stop();
  }
});

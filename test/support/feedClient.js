import { createFeedController } from '@townbell/common/feeds/feedController.js';
import { createFeedListeners } from '@townbell/common/feeds/feedEvents.js';
import { ACTIVITY_FEEDS } from '@townbell/common/feeds/ordering.js';
import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';

import { connectSocket } from './socketClient.js';
import { waitUntil } from './waitUntil.js';

async function fetchFeedPage(user, feed, query) {
  const { body } = await user.get(`/v1/feeds/${feed}`).query(query).expect(200);
  return body;
}

/** Follows `nextCursor` to the end and returns every item. */
export async function loadWholeFeed(user, feed, { limit = 20 } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await fetchFeedPage(user, feed, { cursor, limit });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function sendSubscriptions(socket, subscriptions) {
  return socket.emitWithAck(CLIENT_EVENTS.subscriptionsUpdate, subscriptions);
}

function trackFeed(user, socket, feed) {
  let state;
  let lastReload = Promise.resolve();
  const controller = createFeedController({
    fetchPage: query => fetchFeedPage(user, feed, query),
    getState: () => state,
    setState: nextState => {
      state = nextState;
    },
  });

  function reloadFeed() {
    lastReload = lastReload.then(async () => {
      state = await controller.fetchFreshState();
    });
    // listItems reports the failure; a revoked user's feed is never listed.
    return lastReload.catch(() => {});
  }

  async function listItems() {
    await lastReload;
    while (state.hasMore) {
      await controller.loadNextPage();
    }
    return state.items;
  }

  const listeners = createFeedListeners(feed, { ...controller, reloadFeed });
  Object.entries(listeners).forEach(entry => socket.on(...entry));
  return { reloadFeed, listItems };
}

/**
 * Views Community and Friends with the app's feed controller. `listItems(feed)`
 * pages to the end without reloading; `reconnect` resyncs as the app does.
 */
export async function openLiveFeeds(server, user) {
  const socket = await connectSocket(server, user);
  const trackers = new Map(
    ACTIVITY_FEEDS.map(feed => [feed, trackFeed(user, socket, feed)]),
  );

  const listItems = feed => trackers.get(feed).listItems();

  async function resyncFeeds() {
    await sendSubscriptions(socket, { feeds: ['community'] });
    await Promise.all([...trackers.values()].map(feed => feed.reloadFeed()));
  }

  await resyncFeeds();
  return {
    socket,
    listItems,
    /** Resolves to the items once they equal `expectedItems`, or at the timeout. */
    async waitForItems(feed, expectedItems) {
      const expectedJson = JSON.stringify(expectedItems);
      // The caller's assertion shows the difference, so a timeout is not thrown.
      await waitUntil(
        async () => JSON.stringify(await listItems(feed)) === expectedJson,
      ).catch(() => {});
      return listItems(feed);
    },
    reconnect() {
      socket.connect();
      return resyncFeeds();
    },
  };
}

import { createFeedController } from '@townbell/common/feeds/feedController.js';
import { createFeedListeners } from '@townbell/common/feeds/feedEvents.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { atom } from 'jotai';

import { fetchFeedPage } from '../api/feeds';
import { confirmedFeedsAtom } from './subscriptions';

export const FEED_QUERY_KEYS = {
  'for-you': ['actions', 'for-you'],
  friends: ['activities', 'friends'],
  community: ['activities', 'community'],
};

export const MOST_ACTIVE_QUERY_KEY = ['most-active'];

/** This session's feed controllers, by feed. */
export const feedControllersAtom = atom({});

function createQueryController(queryClient, feed) {
  const queryKey = FEED_QUERY_KEYS[feed];
  return createFeedController({
    fetchPage: pageQuery => fetchFeedPage(feed, pageQuery),
    getState: () => queryClient.getQueryData(queryKey),
    setState: state => queryClient.setQueryData(queryKey, state),
  });
}

// A request in progress may predate the change, so a second one follows it.
// Cancelling it instead would never finish while changes keep arriving.
async function reloadFeed(queryClient, feed) {
  const filters = { queryKey: FEED_QUERY_KEYS[feed] };
  if (queryClient.isFetching(filters) > 0) {
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** Reloads a feed once its stream starts, so that no row falls between the two. */
function reloadOnConfirmation({ store, queryClient }) {
  let previousFeeds = [];
  return store.sub(confirmedFeedsAtom, () => {
    const feeds = store.get(confirmedFeedsAtom);
    feeds
      .filter(feed => !previousFeeds.includes(feed))
      .forEach(feed => reloadFeed(queryClient, feed));
    previousFeeds = feeds;
  });
}

/** Applies live changes to the feeds, including cached ones that are not on screen. */
export function startFeedSync(runtime) {
  const { store, queryClient, realtime } = runtime;
  const controllers = {};
  const stopFunctions = Object.keys(FEED_QUERY_KEYS).flatMap(feed => {
    controllers[feed] = createQueryController(queryClient, feed);
    const listeners = createFeedListeners(feed, {
      receiveChange: controllers[feed].receiveChange,
      reloadFeed: () => reloadFeed(queryClient, feed),
    });
    return Object.entries(listeners).map(([eventName, listener]) =>
      realtime.on(eventName, listener),
    );
  });
  store.set(feedControllersAtom, controllers);

  return [
    ...stopFunctions,
    reloadOnConfirmation(runtime),
    realtime.on(SERVER_EVENTS.actionChanged, () => {
      reloadFeed(queryClient, 'for-you');
      queryClient.invalidateQueries({ queryKey: MOST_ACTIVE_QUERY_KEY });
    }),
  ];
}

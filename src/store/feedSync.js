import { createFeedController } from '@townbell/common/feeds/feedController.js';
import { createFeedListeners } from '@townbell/common/feeds/feedEvents.js';
import { ACTIVITY_FEEDS } from '@townbell/common/feeds/ordering.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { atom } from 'jotai';

import { fetchFeedPage } from '../api/feeds';
import { CACHED } from './cache';
import { subscribeToResync } from './resync';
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

export function getFeedQuery(feed, controller) {
  return {
    ...CACHED,
    queryKey: FEED_QUERY_KEYS[feed],
    queryFn: controller.fetchFreshState,
    // Sharing compares by index, so one new row would copy, and redraw, all the others.
    structuralSharing: false,
  };
}

/**
 * Loads `feed` if the phone holds it, or joins a request in progress. Invalidating
 * would skip a stored feed whose tab has not been opened since the app started.
 */
async function fetchCachedFeed({ store, queryClient }, feed) {
  if (queryClient.getQueryState(FEED_QUERY_KEYS[feed])) {
    const controller = store.get(feedControllersAtom)[feed];
    await queryClient.prefetchQuery(getFeedQuery(feed, controller));
  }
}

// A request in progress may predate the change, so a second one follows it.
// Cancelling it instead would never finish while changes keep arriving.
async function reloadFeed(runtime, feed) {
  if (runtime.queryClient.isFetching({ queryKey: FEED_QUERY_KEYS[feed] }) > 0) {
    await fetchCachedFeed(runtime, feed);
  }
  await fetchCachedFeed(runtime, feed);
}

/** Reloads a feed once its stream starts, so that no row falls between the two. */
function reloadOnConfirmation(runtime) {
  const { store } = runtime;
  let previousFeeds = [];
  return store.sub(confirmedFeedsAtom, () => {
    const feeds = store.get(confirmedFeedsAtom);
    feeds
      .filter(feed => !previousFeeds.includes(feed))
      .forEach(feed => reloadFeed(runtime, feed));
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
      reloadFeed: () => reloadFeed(runtime, feed),
    });
    return Object.entries(listeners).map(([eventName, listener]) =>
      realtime.on(eventName, listener),
    );
  });
  store.set(feedControllersAtom, controllers);

  return [
    ...stopFunctions,
    reloadOnConfirmation(runtime),
    subscribeToResync(runtime, () =>
      ACTIVITY_FEEDS.forEach(feed => fetchCachedFeed(runtime, feed)),
    ),
    realtime.on(SERVER_EVENTS.actionChanged, () => {
      reloadFeed(runtime, 'for-you');
      queryClient.invalidateQueries({ queryKey: MOST_ACTIVE_QUERY_KEY });
    }),
  ];
}

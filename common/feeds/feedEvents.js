import { SERVER_EVENTS } from '../socketEvents.js';

/**
 * Returns the socket listeners, by event name, that pass the changes of `feed`
 * to `receiveChange` and call `reloadFeed` when the server asks for that.
 */
export function createFeedListeners(feed, { receiveChange, reloadFeed }) {
  return {
    [SERVER_EVENTS.activityNew](batchesByFeed) {
      if (batchesByFeed[feed]) {
        receiveChange({ batch: batchesByFeed[feed] });
      }
    },
    [SERVER_EVENTS.activityRemove]({ items, staleFeeds }) {
      const removals = items.filter(removal => removal.feed === feed);
      if (removals.length > 0) {
        receiveChange({ removals });
      }
      if (staleFeeds.includes(feed)) {
        reloadFeed();
      }
    },
  };
}

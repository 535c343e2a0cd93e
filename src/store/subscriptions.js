import {
  MAX_WATCHED_ACTION_COUNT,
  SUBSCRIBABLE_FEEDS,
} from '@townbell/common/schemas/subscriptions.js';
import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';
import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

// Keeps a fast scroll within the server's limit on socket messages.
const SEND_DELAY_MS = 300;

/** One `{ feed }` or `{ actionId }` entry per mounted subscriber, newest first. */
const subscriptionsAtom = atom([]);

/** The feeds whose live events the server has confirmed on this connection. */
export const confirmedFeedsAtom = atom([]);

/** Like confirmedFeedsAtom, for actions. */
export const confirmedActionIdsAtom = atom([]);

/** Receives live events for a `feed` or an `actionId` while mounted. */
export function useSubscription({ feed, actionId }) {
  const setSubscriptions = useSetAtom(subscriptionsAtom);
  useEffect(() => {
    const subscription = { feed, actionId };
    setSubscriptions(subscriptions => [subscription, ...subscriptions]);
    return () =>
      setSubscriptions(subscriptions =>
        subscriptions.filter(other => other !== subscription),
      );
  }, [feed, actionId, setSubscriptions]);
}

function listDistinctValues(subscriptions, key) {
  return [
    ...new Set(
      subscriptions.map(subscription => subscription[key]).filter(Boolean),
    ),
  ];
}

export function startSubscriptionSender({ store, realtime }) {
  let sendTimer = null;

  function recordConfirmation(feeds, actionIds) {
    store.set(confirmedFeedsAtom, feeds);
    store.set(confirmedActionIdsAtom, actionIds);
  }

  function sendSubscriptions() {
    clearTimeout(sendTimer);
    sendTimer = null;
    const subscriptions = store.get(subscriptionsAtom);
    const feeds = listDistinctValues(subscriptions, 'feed');
    const actionIds = listDistinctValues(subscriptions, 'actionId').slice(
      0,
      MAX_WATCHED_ACTION_COUNT,
    );
    realtime.emit(
      CLIENT_EVENTS.subscriptionsUpdate,
      {
        feeds: feeds.filter(feed => SUBSCRIBABLE_FEEDS.includes(feed)),
        actionIds,
      },
      ({ error }) => {
        if (!error) {
          recordConfirmation(feeds, actionIds);
        }
      },
    );
  }

  function handleConnect() {
    recordConfirmation([], []);
    sendSubscriptions();
  }

  return [
    realtime.on('connect', handleConnect),
    store.sub(subscriptionsAtom, () => {
      sendTimer ??= setTimeout(sendSubscriptions, SEND_DELAY_MS);
    }),
    () => clearTimeout(sendTimer),
  ];
}

import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';
import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

const SEND_DELAY_MS = 300;

/** One `{ feed }` or `{ actionId }` entry per mounted subscriber. */
const subscriptionsAtom = atom([]);

/** Receives live events for a `feed` or an `actionId` while mounted. */
export function useSubscription({ feed, actionId }) {
  const setSubscriptions = useSetAtom(subscriptionsAtom);
  useEffect(() => {
    const subscription = { feed, actionId };
    setSubscriptions(subscriptions => [...subscriptions, subscription]);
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

  function sendSubscriptions() {
    clearTimeout(sendTimer);
    sendTimer = null;
    const subscriptions = store.get(subscriptionsAtom);
    realtime.emit(CLIENT_EVENTS.subscriptionsUpdate, {
      feeds: listDistinctValues(subscriptions, 'feed'),
      actionIds: listDistinctValues(subscriptions, 'actionId'),
    });
  }

  return [
    realtime.on('connect', sendSubscriptions),
    store.sub(subscriptionsAtom, () => {
      sendTimer ??= setTimeout(sendSubscriptions, SEND_DELAY_MS);
    }),
    () => clearTimeout(sendTimer),
  ];
}

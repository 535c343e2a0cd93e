import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { atom, useAtomValue, useStore } from 'jotai';
import { atomFamily } from 'jotai-family';
import { useEffect } from 'react';

import { useSubscription } from './subscriptions';

const countersAtomFamily = atomFamily(() => atom({ counterVersion: -1 }));

/** Keeps the newest counters of an action; a late update is ignored. */
function recordCounters(
  store,
  actionId,
  { completionCount, signerCount, counterVersion },
) {
  const countersAtom = countersAtomFamily(actionId);
  if (counterVersion > store.get(countersAtom).counterVersion) {
    store.set(countersAtom, { completionCount, signerCount, counterVersion });
  }
}

/** Returns the live `{ completionCount, signerCount }` of `action`. */
export function useActionCounters(action) {
  const store = useStore();
  const counters = useAtomValue(countersAtomFamily(action.id));
  useSubscription({ actionId: action.id });
  useEffect(() => recordCounters(store, action.id, action), [store, action]);
  return counters.counterVersion > action.counterVersion ? counters : action;
}

export function startCounterListener({ store, realtime }) {
  const recordItems = items =>
    items.forEach(counters =>
      recordCounters(store, counters.actionId, counters),
    );
  return [
    realtime.on(SERVER_EVENTS.countersUpdate, ({ items }) =>
      recordItems(items),
    ),
    realtime.on(SERVER_EVENTS.activityNew, batchesByFeed =>
      recordItems(
        Object.values(batchesByFeed).flatMap(batch => batch.counters),
      ),
    ),
  ];
}

import { atom } from 'jotai';

const resyncCountAtom = atom(0);

/** The one path that catches up after events may have been missed. */
export function requestResync({ store, queryClient }) {
  queryClient.invalidateQueries();
  store.set(resyncCountAtom, count => count + 1);
}

export function subscribeToResync({ store }, listener) {
  return store.sub(resyncCountAtom, listener);
}

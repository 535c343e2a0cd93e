import { getReportedOutcome } from '@townbell/common/schemas/completions.js';
import { atom, useAtomValue, useStore } from 'jotai';

import { createUserAtom } from './session';

/**
 * Completions that the server does not have yet, oldest first: `{ id, actionId,
 * actionTitle, method, officialId, officialName, outcome, visibility, occurredAt,
 * refusal }`. `refusal` is the server's final reason, or null while waiting.
 */
export const completionQueueAtom = createUserAtom('completionQueue', []);

export const waitingCompletionsAtom = atom(get =>
  get(completionQueueAtom).filter(entry => entry.refusal === null),
);

export function findQueuedCompletion(store, id) {
  return store.get(completionQueueAtom).find(entry => entry.id === id);
}

export function enqueueCompletion(store, completion) {
  if (!findQueuedCompletion(store, completion.id)) {
    store.set(completionQueueAtom, entries => [
      ...entries,
      { ...completion, outcome: getReportedOutcome(completion), refusal: null },
    ]);
  }
}

export function updateQueuedCompletion(store, id, changes) {
  store.set(completionQueueAtom, entries =>
    entries.map(entry => (entry.id === id ? { ...entry, ...changes } : entry)),
  );
}

export function removeQueuedCompletion(store, id) {
  store.set(completionQueueAtom, entries =>
    entries.filter(entry => entry.id !== id),
  );
}

export function useQueuedCompletions() {
  return useAtomValue(completionQueueAtom);
}

export function useUnsyncedCount() {
  return useAtomValue(waitingCompletionsAtom).length;
}

export function useDismissQueuedCompletion() {
  const store = useStore();
  return id => removeQueuedCompletion(store, id);
}

import { atom } from 'jotai';

import { createCompletion, patchCompletion } from '../api/completions';
import { getRetryDelay } from '../utils/backoff';
import { describeRefusal } from '../utils/completions';
import { cacheCompletions } from './completionCache';
import {
  findQueuedCompletion,
  removeQueuedCompletion,
  updateQueuedCompletion,
  waitingCompletionsAtom,
} from './completionQueue';
import { isOfflineAtom } from './reachability';
import { subscribeToResync } from './resync';
import { userAtom } from './session';
import { toastAtom } from './toast';

// The server's refusal of a user without a name would be final.
const canSyncAtom = atom(
  get => !get(isOfflineAtom) && Boolean(get(userAtom)?.displayName),
);

function buildInput({
  id,
  method,
  officialId,
  outcome,
  visibility,
  occurredAt,
}) {
  return { id, method, officialId, outcome, visibility, occurredAt };
}

/**
 * Sends queued completions one at a time, in order. An entry leaves the queue
 * only once the server has confirmed it, and its id makes a repeat harmless.
 */
export function startCompletionSync(runtime) {
  const { store, queryClient } = runtime;
  let failureCount = 0;
  let isSending = false;
  // Once stopped, the token and the queue may belong to another user.
  let isStopped = false;
  let retryTimer;

  async function sendEntry(entry) {
    const completion = await createCompletion(
      entry.actionId,
      buildInput(entry),
    );
    // If an earlier attempt reached the server, it stored the earlier visibility.
    return entry.isVisibilityEdited && !isStopped
      ? patchCompletion(completion.id, { visibility: entry.visibility })
      : completion;
  }

  function handleSuccess(entry, completion) {
    failureCount = 0;
    cacheCompletions(queryClient, [completion]);
    // An entry that was edited during the request is sent again.
    if (
      findQueuedCompletion(store, entry.id)?.visibility === entry.visibility
    ) {
      removeQueuedCompletion(store, entry.id);
    }
    syncNextEntry();
  }

  function handleFailure(entry, error) {
    if (error.isFinal) {
      const changes = { refusal: error.message };
      updateQueuedCompletion(store, entry.id, changes);
      store.set(toastAtom, {
        message: describeRefusal({ ...entry, ...changes }),
      });
    } else {
      retryTimer = setTimeout(syncNextEntry, getRetryDelay(failureCount));
      failureCount += 1;
    }
  }

  async function syncNextEntry() {
    const [entry] = store.get(waitingCompletionsAtom);
    if (!entry || isSending || !store.get(canSyncAtom)) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    const [result] = await Promise.allSettled([sendEntry(entry)]);
    isSending = false;
    if (isStopped) {
      return;
    }
    if (result.status === 'fulfilled') {
      handleSuccess(entry, result.value);
    } else {
      handleFailure(entry, result.reason);
    }
  }

  function stopSync() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  syncNextEntry();
  return [
    store.sub(waitingCompletionsAtom, syncNextEntry),
    store.sub(canSyncAtom, syncNextEntry),
    subscribeToResync(runtime, syncNextEntry),
    stopSync,
  ];
}

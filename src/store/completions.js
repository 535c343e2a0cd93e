import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createCompletion, patchCompletion } from '../api/completions';
import { refreshAction } from './actions';
import { cacheCompletions } from './completionCache';
import {
  findQueuedCompletion,
  updateQueuedCompletion,
  waitingCompletionsAtom,
} from './completionQueue';
import { useRuntime } from './runtimeContext';

/** Lists the user's completions of `action`; those not yet synced have `isWaiting`. */
export function useOwnCompletions(action) {
  const waitingCompletions = useAtomValue(waitingCompletionsAtom)
    .filter(entry => entry.actionId === action.id)
    .filter(entry => !action.myCompletions.some(({ id }) => id === entry.id))
    .map(entry => ({ ...entry, isWaiting: true }));
  return [...action.myCompletions, ...waitingCompletions];
}

/** Changes who sees synced or queued completions. Rejects with a RequestError. */
export async function changeVisibility(
  { store, queryClient },
  completionIds,
  visibility,
) {
  async function changeCompletion(id) {
    if (findQueuedCompletion(store, id)) {
      updateQueuedCompletion(store, id, {
        visibility,
        isVisibilityEdited: true,
      });
    } else {
      cacheCompletions(queryClient, [
        await patchCompletion(id, { visibility }),
      ]);
    }
  }

  await Promise.all(completionIds.map(changeCompletion));
}

export function useChangeVisibility() {
  const runtime = useRuntime();
  return (completionIds, visibility) =>
    changeVisibility(runtime, completionIds, visibility);
}

/** Returns `signPetition({ name, zip, visibility })`, which resolves to the Completion. */
export function useSignPetition(actionId) {
  const queryClient = useQueryClient();
  // One id for every attempt, so that signing again after a timeout is a retry.
  const [id] = useState(() => createUuid());

  return async function signPetition(signature) {
    try {
      const result = await createCompletion(actionId, {
        ...signature,
        id,
        method: 'petition',
      });
      // A retry returns the first attempt, which can have another visibility.
      const completion =
        result.visibility === signature.visibility
          ? result
          : await patchCompletion(id, { visibility: signature.visibility });
      cacheCompletions(queryClient, [completion]);
      return completion;
    } catch (error) {
      refreshAction(queryClient, actionId);
      throw error;
    }
  };
}

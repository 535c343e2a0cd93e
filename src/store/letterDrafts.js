import { useStore } from 'jotai';
import { useMemo } from 'react';

import { createUserAtom } from './session';

const draftsAtom = createUserAtom('letterDrafts', {});

/** Gives access to the stored draft of one action and method. */
export function useLetterDraft(actionId, method) {
  const store = useStore();
  return useMemo(() => {
    const key = `${actionId}:${method}`;
    return {
      loadDraft: () => store.get(draftsAtom)[key],
      updateDraft: changes =>
        store.set(draftsAtom, drafts => ({
          ...drafts,
          [key]: { ...drafts[key], ...changes },
        })),
      deleteDraft: () =>
        store.set(
          draftsAtom,
          ({ [key]: deleted, ...otherDrafts }) => otherDrafts,
        ),
    };
  }, [store, actionId, method]);
}

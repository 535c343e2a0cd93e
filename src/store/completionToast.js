import { atom, useStore } from 'jotai';

import { toastAtom } from './toast';

/** `{ completionIds, visibility }` while the user chooses who sees them, else null. */
export const sharePromptAtom = atom(null);

/** Confirms completions with `message` and offers to change who sees them. */
export function showCompletionToast(
  store,
  { message, completionIds, visibility },
) {
  store.set(toastAtom, {
    message,
    action: {
      label: 'Share with friends',
      onPress: () => store.set(sharePromptAtom, { completionIds, visibility }),
    },
  });
}

export function useCompletionToast() {
  const store = useStore();
  return toast => showCompletionToast(store, toast);
}

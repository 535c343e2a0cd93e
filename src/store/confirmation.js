import { atom, useSetAtom } from 'jotai';

export const confirmationAtom = atom(null);

export const requestConfirmationAtom = atom(
  null,
  (get, set, question) =>
    new Promise(resolve => set(confirmationAtom, { ...question, resolve })),
);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?,
 * isDestructive? })`, which resolves to the user's answer.
 */
export function useConfirmation() {
  return useSetAtom(requestConfirmationAtom);
}

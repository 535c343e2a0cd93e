import { atom, useSetAtom } from 'jotai';

/** `{ message, action?: { label, onPress } }`, or null. */
export const toastAtom = atom(null);

/** Returns `showToast({ message, action })`. */
export function useToast() {
  return useSetAtom(toastAtom);
}

import { sharePromptAtom } from './completionToast';
import { confirmationAtom } from './confirmation';
import { toastAtom } from './toast';

/** Discards open prompts when the session ends, so the next user cannot see or answer them. */
export function startPromptCleanup({ store }) {
  return [confirmationAtom, sharePromptAtom, toastAtom].map(
    promptAtom => () => store.set(promptAtom, null),
  );
}

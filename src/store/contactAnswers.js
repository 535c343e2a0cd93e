import { getActionState } from '@townbell/common/actionState.js';
import { isBetterCallOutcome } from '@townbell/common/calls.js';
import { formatOfficialName } from '@townbell/common/officials.js';

import { findPreviousCompletion } from '../utils/completions';
import { findCachedAction, isActionRemoved } from './actions';
import { enqueueCompletion } from './completionQueue';
import { showCompletionToast } from './completionToast';
import {
  getContactOfficial,
  launchStatusAtom,
  pendingContactAtom,
  startContact,
} from './contactFlow';
import { isOfflineAtom } from './reachability';
import { userAtom } from './session';
import { toastAtom } from './toast';

// These do not say "recorded": the server may not have the completion yet.
const THANKS_MESSAGES = {
  call: 'Thanks for calling!',
  tweet: 'Thanks for tweeting!',
  email: 'Thanks for writing!',
  donate: 'Thanks for donating!',
};

function getToastMessage(store, method) {
  if (!store.get(userAtom).displayName) {
    return "Saved. Add your name when you're online to make it count.";
  }
  return store.get(isOfflineAtom)
    ? "Saved. It will sync when you're online."
    : THANKS_MESSAGES[method];
}

function buildCompletion(contact, outcome) {
  const { id, action, method, visibility, occurredAt } = contact;
  const official = getContactOfficial(contact);
  return {
    id,
    actionId: action.id,
    actionTitle: action.title,
    method,
    officialId: official && official.id,
    officialName: official && formatOfficialName(official),
    outcome,
    visibility,
    occurredAt,
  };
}

/** Queues the answer unless it is already done, and returns all ids logged so far. */
function logAnswer(store, contact, outcome) {
  const completion = buildCompletion(contact, outcome);
  const previous = findPreviousCompletion(
    contact.previousCompletions,
    completion,
  );
  if (previous && !isBetterCallOutcome(outcome, previous.outcome)) {
    return contact.completionIds;
  }
  enqueueCompletion(store, completion);
  return [...contact.completionIds, completion.id];
}

function finishContact(
  { store, device },
  { method, visibility, completionIds },
) {
  store.set(pendingContactAtom, null);
  device.notifications.hideCallScript();
  if (completionIds.length > 0) {
    const message = getToastMessage(store, method);
    showCompletionToast(store, { message, completionIds, visibility });
  }
}

/** Logs the pending contact, then goes on to the next official if `shouldContinue`. */
export async function confirmContact(runtime, { outcome, shouldContinue }) {
  const { store, queryClient } = runtime;
  const contact = store.get(pendingContactAtom);
  // The second press of a double tap must not answer for the next official.
  if (!contact || store.get(launchStatusAtom) === 'opening') {
    return;
  }
  const completionIds = logAnswer(store, contact, outcome);
  const officialIndex = contact.officialIndex + 1;
  // The action may have been edited, closed or removed since the sequence began.
  const action =
    findCachedAction(queryClient, contact.action.id) ?? contact.action;
  const isOpen =
    !isActionRemoved(queryClient, action.id) &&
    getActionState(action, new Date()) === 'published';
  if (shouldContinue && isOpen && officialIndex < contact.officials.length) {
    await startContact(runtime, {
      ...contact,
      action,
      officialIndex,
      completionIds,
      office: null,
    });
    return;
  }
  finishContact(runtime, { ...contact, completionIds });
  if (completionIds.length === 0) {
    store.set(toastAtom, {
      message: 'Already done. Your earlier one is in your history.',
    });
  }
}

/** Drops the pending contact without logging it, and ends the sequence. */
export function cancelContact(runtime) {
  const contact = runtime.store.get(pendingContactAtom);
  if (contact) {
    finishContact(runtime, contact);
  }
}

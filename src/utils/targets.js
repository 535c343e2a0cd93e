import { CONTACT_METHODS } from '@townbell/common/constants.js';
import { getContactPageUrl, isReachable } from '@townbell/common/officials.js';

import { findPreviousCompletion, isAttempt } from './completions';

/** A channel is a method, or "website": an email written on the official's own page. */
export const CONTACT_CHANNELS = [...CONTACT_METHODS, 'website'];

export function listContactMethods(methods) {
  return CONTACT_METHODS.filter(method => methods.includes(method));
}

export function getChannelMethod(channel) {
  return channel === 'website' ? 'email' : channel;
}

/** Tells whether the targets of `action` are unknown until `user` sets an address. */
export function isAddressNeeded(action, user) {
  return action.targetMode === 'my_officials' && !user.state;
}

export function isChannelOffered(action, channel) {
  return (
    action.methods.includes(getChannelMethod(channel)) &&
    (channel !== 'fax' || action.isFaxAvailable)
  );
}

export function canUseChannel(action, official, channel) {
  const hasContact =
    channel === 'website'
      ? Boolean(getContactPageUrl(official))
      : isReachable(official, channel);
  return hasContact && isChannelOffered(action, channel);
}

/**
 * Returns `{ officials, reachableCount, isRetry }` for `channel`. `officials` are the
 * targets not yet contacted or, when there are none, those who did not answer today.
 */
export function planContacts(channel, { action, targets, completions, now }) {
  const findPrevious = official =>
    findPreviousCompletion(completions, {
      method: getChannelMethod(channel),
      officialId: official.id,
      occurredAt: now,
    });
  const reachableTargets = targets.filter(official =>
    canUseChannel(action, official, channel),
  );
  const newTargets = reachableTargets.filter(
    official => !findPrevious(official),
  );
  const isRetry = newTargets.length === 0;
  return {
    officials: isRetry
      ? reachableTargets.filter(official => isAttempt(findPrevious(official)))
      : newTargets,
    reachableCount: reachableTargets.length,
    isRetry,
  };
}

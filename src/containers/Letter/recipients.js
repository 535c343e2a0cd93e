import { isReachable } from '@townbell/common/officials.js';

import { findPreviousCompletion } from '../../utils/completions';

const MISSING_CONTACT_REASONS = {
  email: 'No email address',
  fax: 'No fax number',
};

/** Returns why `official` cannot be sent this letter, or null. */
export function findUnavailableReason(action, method, official) {
  const previousCompletion = findPreviousCompletion(action.myCompletions, {
    method,
    officialId: official.id,
  });
  if (previousCompletion) {
    return 'Already done';
  }
  return isReachable(official, method) ? null : MISSING_CONTACT_REASONS[method];
}

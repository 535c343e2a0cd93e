import { isReachable } from '@townbell/common/officials.js';

const MISSING_CONTACT_REASONS = {
  email: 'No email address',
  fax: 'No fax number',
};

/** Returns why `official` cannot be sent this letter, or null. */
export function findUnavailableReason(action, method, official) {
  const isAlreadyDone = action.myCompletions.some(
    completion =>
      completion.method === method &&
      completion.officialId === official.id &&
      completion.outcome !== 'failed',
  );
  if (isAlreadyDone) {
    return 'Already done';
  }
  return isReachable(official, method) ? null : MISSING_CONTACT_REASONS[method];
}

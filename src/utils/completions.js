import {
  getWashingtonDate,
  isBetterCallOutcome,
} from '@townbell/common/calls.js';

import { METHOD_LABELS } from './labels';

export const OUTCOME_TONES = {
  done: 'done',
  voicemail: 'done',
  no_answer: 'neutral',
  queued: 'urgent',
  sent: 'done',
  failed: 'error',
  self_reported: 'done',
};

/** Tells whether a completion was only an attempt: unanswered or undelivered. */
export function isAttempt({ outcome }) {
  return outcome === 'no_answer' || outcome === 'failed';
}

function selectBetterCall(bestCall, call) {
  return bestCall && !isBetterCallOutcome(call.outcome, bestCall.outcome)
    ? bestCall
    : call;
}

/**
 * Returns the completion that a new one by `method` at `occurredAt` would repeat,
 * or null. For a call that is the best one on the same date in Washington.
 */
export function findPreviousCompletion(
  completions,
  { method, officialId = null, occurredAt },
) {
  const matches = completions.filter(
    completion =>
      completion.method === method && completion.officialId === officialId,
  );
  if (method !== 'call') {
    return matches.find(({ outcome }) => outcome !== 'failed') ?? null;
  }
  return matches
    .filter(
      call =>
        getWashingtonDate(call.occurredAt) === getWashingtonDate(occurredAt),
    )
    .reduce(selectBetterCall, null);
}

/** Describes a queued completion that the server refused. */
export function describeRefusal({ method, officialName, refusal }) {
  const noun = METHOD_LABELS[method].name.toLowerCase();
  const subject = officialName ? `${noun} to ${officialName}` : noun;
  return `Your ${subject} wasn't recorded. ${refusal}`;
}

export function hasSigned(action) {
  return action.myCompletions.some(({ method }) => method === 'petition');
}

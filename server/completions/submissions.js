// A submission is `{ user, actionId, input }`, where `input` passed completionSchema.

import { getReportedOutcome } from '@townbell/common/schemas/completions.js';

import { checkEligibility, loadEligibilityRows } from './eligibility.js';

function listOfficialIds({ input }) {
  return input.officialId ? [input.officialId] : [];
}

export function loadSubmissionRows(database, submissions) {
  return loadEligibilityRows(database, {
    actionIds: [...new Set(submissions.map(({ actionId }) => actionId))],
    officialIds: [...new Set(submissions.flatMap(listOfficialIds))],
  });
}

function clampTime(time, earliestTime, latestTime) {
  return new Date(Math.min(Math.max(time, earliestTime), latestTime));
}

/** Returns the completion to store for `submission`, or throws why it is refused. */
export function buildCompletion(submission, rows, now) {
  const { user, actionId, input } = submission;
  const { action } = checkEligibility(rows, {
    user,
    actionId,
    method: input.method,
    officialIds: listOfficialIds(submission),
    officialField: 'officialId',
    isOnWebsite: input.method === 'email',
    now,
  });
  const clientTime = new Date(input.occurredAt ?? now);
  return {
    ...input,
    userId: user.id,
    actionId,
    outcome: getReportedOutcome(input),
    occurredAt: clampTime(clientTime, action.publishedAt, now),
  };
}

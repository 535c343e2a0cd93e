import { METHODS } from './constants.js';

/** An official's figures are withheld from editors below this many people. */
export const MIN_PEOPLE_PER_OFFICIAL = 5;
export const OFFICIAL_REFRESH_MINUTES = 5;

export const METHOD_TOTAL_LABELS = {
  call: 'Calls',
  email: 'Emails',
  fax: 'Faxes',
  tweet: 'Tweets',
  petition: 'Signatures',
  donate: 'Donations',
};

const DONE_LABELS = {
  call: 'Got through',
  email: 'Sent on their website',
  tweet: 'Posted',
  petition: 'Signed',
  donate: 'Donated',
};

const OUTCOME_LABELS = {
  voicemail: 'Voicemail',
  no_answer: 'No answer',
  queued: 'Queued',
  sent: 'Sent',
  failed: 'Failed',
};

const OUTCOME_ORDER = [
  'done',
  'sent',
  'self_reported',
  'voicemail',
  'no_answer',
  'queued',
  'failed',
];

/** What `done` and `self_reported` mean depends on the method. */
export function formatOutcome({ method, outcome }) {
  return OUTCOME_LABELS[outcome] ?? DONE_LABELS[method];
}

/**
 * Groups `{ method, outcome, count }` rows as `{ method, count, outcomes }`, in
 * display order. Methods without rows are left out.
 */
export function groupCountsByMethod(counts) {
  return METHODS.map(method => {
    const outcomes = OUTCOME_ORDER.flatMap(outcome =>
      counts.filter(row => row.method === method && row.outcome === outcome),
    );
    const count = outcomes.reduce((sum, row) => sum + row.count, 0);
    return { method, count, outcomes };
  }).filter(group => group.count > 0);
}

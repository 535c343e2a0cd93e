import { formatList } from '@townbell/common/text.js';
import { isAllowedDonationUrl } from '@townbell/common/urls.js';

import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { findTextErrors, hasSpecificTargets } from './contentChecks.js';
import { findLetterError, findSubjectError } from './letterChecks.js';
import { listPossibleTargets } from './reach.js';
import { getLongestTweetWeight, MAX_TWEET_WEIGHT } from './tweetWeight.js';

function findMethodsError({ settings }, { methods }) {
  if (methods.length === 0) {
    return 'Choose at least one way to act.';
  }
  if (settings.faxAddress === null && methods.every(name => name === 'fax')) {
    return "Faxing isn't set up on Townbell yet. Add another way to act.";
  }
  return null;
}

async function findTargetsError({ database }, action) {
  if (!hasSpecificTargets(action)) {
    return null;
  }
  if (action.targetOfficialIds.length === 0) {
    return 'Choose at least one official.';
  }
  const targets = await listPossibleTargets(database, action);
  return targets.length < action.targetOfficialIds.length
    ? 'Remove the officials who are no longer in office.'
    : null;
}

async function findTweetWeightError({ database }, action) {
  if (!action.methods.includes('tweet')) {
    return null;
  }
  const targets = await listPossibleTargets(database, action);
  const weight = getLongestTweetWeight(action.tweetText, targets);
  return weight > MAX_TWEET_WEIGHT
    ? `With the handle and placeholders filled in, X counts up to ${weight} of its ${MAX_TWEET_WEIGHT} characters. Shorten it by ${weight - MAX_TWEET_WEIGHT}.`
    : null;
}

async function findDonationError({ database }, action) {
  if (!action.methods.includes('donate')) {
    return null;
  }
  if (action.donateUrl === null) {
    return 'Enter the address of your donation page.';
  }
  const { domains } = await database.queryOne(
    sql`SELECT domains FROM publishers WHERE id = ${action.publisherId}`,
  );
  if (domains.length === 0) {
    return 'You have no approved donation domain yet. Add one under Edit profile.';
  }
  return isAllowedDonationUrl(action.donateUrl, domains)
    ? null
    : `This page isn't on an approved donation domain. Yours: ${formatList(domains)}.`;
}

function findDeadlineError({ clock }, { deadline }) {
  return deadline !== null && new Date(deadline) <= clock.now()
    ? 'Choose a time in the future.'
    : null;
}

async function findEditableFieldErrors(context, action) {
  const textErrors = findTextErrors(action);
  return {
    ...textErrors,
    emailSubject: textErrors.emailSubject ?? findSubjectError(action),
    letterTemplate: textErrors.letterTemplate ?? findLetterError(action),
    tweetText:
      textErrors.tweetText ?? (await findTweetWeightError(context, action)),
    donateUrl: await findDonationError(context, action),
    deadline: findDeadlineError(context, action),
  };
}

/** Throws invalid_input with the entries of `messageByField` that are not null. */
export function requireNoFieldErrors(messageByField) {
  const entries = Object.entries(messageByField).filter(
    ([, message]) => message !== null,
  );
  if (entries.length > 0) {
    throw new ApiError('invalid_input', {
      fields: Object.fromEntries(entries),
    });
  }
}

export async function requirePublishable(context, action) {
  requireNoFieldErrors({
    methods: findMethodsError(context, action),
    targetOfficialIds: await findTargetsError(context, action),
    ...(await findEditableFieldErrors(context, action)),
  });
}

/** Skips methods and targets: they are fixed by now, so an editor could not correct them. */
export async function requireValidEdit(context, action) {
  requireNoFieldErrors(await findEditableFieldErrors(context, action));
}

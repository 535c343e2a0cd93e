import { getContactPageUrl, isReachable } from '@townbell/common/officials.js';
import { isChamberTargeted } from '@townbell/common/targets.js';

import {
  findOfficialsByIds,
  listActiveOfficials,
} from '../directory/officials.js';
import { getLongestTweetWeight, MAX_TWEET_WEIGHT } from './tweetWeight.js';

/** Lists every active official whom `action` asks some user to contact. */
export async function listPossibleTargets(database, action) {
  if (action.targetMode === 'specific') {
    const officials = await findOfficialsByIds(
      database,
      action.targetOfficialIds,
    );
    return officials.filter(official => official.active);
  }
  const officials = await listActiveOfficials(database);
  return officials.filter(({ chamber }) => isChamberTargeted(action, chamber));
}

/** Counts the targets that each method can reach, and weighs the tweet. */
export async function getReach({ database, settings }, action) {
  const targets = await listPossibleTargets(database, action);
  const isFaxAvailable = settings.faxAddress !== null;
  const countReachable = method =>
    targets.filter(official => isReachable(official, method)).length;

  return {
    targetCount: targets.length,
    countByMethod: {
      call: countReachable('call'),
      email: countReachable('email'),
      fax: isFaxAvailable ? countReachable('fax') : 0,
      tweet: countReachable('tweet'),
    },
    contactPageCount: targets.filter(getContactPageUrl).length,
    isFaxAvailable,
    tweetWeight: action.tweetText
      ? getLongestTweetWeight(action.tweetText, targets)
      : null,
    maxTweetWeight: MAX_TWEET_WEIGHT,
  };
}

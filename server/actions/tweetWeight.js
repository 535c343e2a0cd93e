import { isReachable } from '@townbell/common/officials.js';
import { buildTweetText } from '@townbell/common/tweets.js';
import twitterText from 'twitter-text';

import { LONGEST_OFFICIAL, LONGEST_USER } from './longestValues.js';

export const MAX_TWEET_WEIGHT = 280;

/** Returns X's weighted length of the longest tweet that `template` can produce. */
export function getLongestTweetWeight(template, targets) {
  const reachableTargets = targets.filter(official =>
    isReachable(official, 'tweet'),
  );
  // A later import may add a handle where there is none yet.
  const officials =
    reachableTargets.length > 0 ? reachableTargets : [LONGEST_OFFICIAL];
  // Parsing is slow, so only the longest of up to 541 texts is weighed.
  const [longestText] = officials
    .map(official => buildTweetText(template, { user: LONGEST_USER, official }))
    .sort((first, second) => second.length - first.length);
  return twitterText.parseTweet(longestText).weightedLength;
}

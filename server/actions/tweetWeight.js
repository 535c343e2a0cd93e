import { isReachable } from '@townbell/common/officials.js';
import { buildTweetText } from '@townbell/common/tweets.js';
import twitterText from 'twitter-text';

export const MAX_TWEET_WEIGHT = 280;

const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_HANDLE_LENGTH = 15;

// X weighs a CJK character as 2, so no allowed name outweighs this one.
const LONGEST_USER = {
  displayName: '名'.repeat(MAX_DISPLAY_NAME_LENGTH),
  zip: '00000',
};

// Weighed when no target has a handle yet, since a later import may add one.
const LONGEST_HANDLE_OFFICIAL = {
  chamber: 'house',
  state: 'CA',
  lastName: 'x'.repeat(MAX_HANDLE_LENGTH),
  socialHandle: 'x'.repeat(MAX_HANDLE_LENGTH),
};

/** Returns X's weighted length of the longest tweet that `template` can produce. */
export function getLongestTweetWeight(template, targets) {
  const reachableTargets = targets.filter(official =>
    isReachable(official, 'tweet'),
  );
  const officials =
    reachableTargets.length > 0 ? reachableTargets : [LONGEST_HANDLE_OFFICIAL];
  // Parsing is slow, so only the longest of up to 541 texts is weighed.
  const [longestText] = officials
    .map(official => buildTweetText(template, { user: LONGEST_USER, official }))
    .sort((first, second) => second.length - first.length);
  return twitterText.parseTweet(longestText).weightedLength;
}

import { buildTweetTemplate } from '@townbell/common/tweets.js';

import Section from '../../components/Section';
import { canUseChannel, planContacts } from '../../utils/targets';
import Script from './Script';

function findNextOfficial(channel, participation) {
  const { action, targets } = participation;
  return (
    planContacts(channel, participation).officials[0] ??
    targets.find(official => canUseChannel(action, official, channel))
  );
}

/** The call script for the next official to call or, without calls, the tweet. */
const ScriptSection = ({ participation }) => {
  const { script, tweetText } = participation.action;
  const callTarget = findNextOfficial('call', participation);
  if (script && callTarget) {
    return (
      <Section title="What to say">
        <Script template={script} official={callTarget} />
      </Section>
    );
  }
  const tweetTarget = findNextOfficial('tweet', participation);
  return tweetText && tweetTarget ? (
    <Section title="Your tweet">
      <Script
        template={buildTweetTemplate(tweetText, tweetTarget)}
        official={tweetTarget}
      />
    </Section>
  ) : null;
};

export default ScriptSection;

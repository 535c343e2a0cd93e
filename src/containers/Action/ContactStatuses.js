import { getWashingtonDate } from '@townbell/common/calls.js';
import { CONTACT_METHODS } from '@townbell/common/constants.js';
import { formatOutcome } from '@townbell/common/outcomes.js';
import { StyleSheet, View } from 'react-native';

import Pill from '../../components/Pill';
import { OUTCOME_TONES } from '../../utils/completions';
import { formatDate } from '../../utils/dates';
import { METHOD_LABELS } from '../../utils/labels';

function describeStatus(completion, now) {
  const { method, outcome, occurredAt, isWaiting } = completion;
  const outcomeText = formatOutcome(completion);
  const isSelfExplanatory =
    method === 'call' || (method === 'email' && outcome === 'self_reported');
  const isEarlierCall =
    method === 'call' &&
    getWashingtonDate(occurredAt) !== getWashingtonDate(now);
  return [
    isSelfExplanatory
      ? outcomeText
      : `${METHOD_LABELS[method].name} ${outcomeText.toLowerCase()}`,
    isEarlierCall && formatDate(occurredAt, now),
    isWaiting && 'Waiting to sync',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Shows the latest of `completions` for each method. */
const ContactStatuses = ({ completions, now }) => {
  if (completions.length === 0) {
    return null;
  }
  const sortedCompletions = [...completions].sort(
    (left, right) => new Date(left.occurredAt) - new Date(right.occurredAt),
  );
  const latestCompletions = CONTACT_METHODS.map(method =>
    sortedCompletions.findLast(completion => completion.method === method),
  ).filter(Boolean);

  return (
    <View style={styles.statuses}>
      {latestCompletions.map(completion => (
        <Pill
          key={completion.method}
          tone={
            completion.isWaiting ? 'urgent' : OUTCOME_TONES[completion.outcome]
          }
          icon={METHOD_LABELS[completion.method].icon}
          style={styles.pill}>
          {describeStatus(completion, now)}
        </Pill>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  statuses: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
  pill: { minHeight: 24, paddingHorizontal: 8, paddingVertical: 2 },
});

export default ContactStatuses;

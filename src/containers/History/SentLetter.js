import { Text } from 'react-native-paper';

import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useLetter } from '../../store/letters';
import { OUTCOME_TONES } from '../../utils/completions';
import { formatDateTime, formatTime } from '../../utils/dates';
import RetryButton from './RetryButton';

const STATUS_ICONS = {
  queued: 'clock-outline',
  sent: 'check',
  failed: 'alert-circle-outline',
};

function describeStatus({ status, error, sentAt, nextAttemptAt }) {
  if (status === 'sent') {
    return `Sent ${formatDateTime(sentAt)}. Offices don't confirm delivery.`;
  }
  if (status === 'failed') {
    return `Failed. ${error}`;
  }
  return nextAttemptAt
    ? `Queued. ${error} We'll try again at ${formatTime(nextAttemptAt)}.`
    : 'Queued. It will go out shortly.';
}

const SentLetter = ({ route }) => {
  const { completionId } = route.params;
  const query = useLetter(completionId);
  const letter = query.data;
  if (!letter) {
    return (
      <Screen title="Your letter">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      title={`Your ${letter.channel}`}
      footer={
        letter.status === 'failed' && (
          <RetryButton completionId={completionId} />
        )
      }>
      <ScrollContent>
        <Notice
          tone={OUTCOME_TONES[letter.status]}
          icon={STATUS_ICONS[letter.status]}
          message={describeStatus(letter)}
        />
        <Card>
          {letter.subject ? (
            <Text variant="titleMedium">{letter.subject}</Text>
          ) : null}
          <Text selectable variant="bodyLarge">
            {letter.body}
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default SentLetter;

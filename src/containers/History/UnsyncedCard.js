import { formatOutcome } from '@townbell/common/outcomes.js';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SecondaryText from '../../components/SecondaryText';
import { useDismissQueuedCompletion } from '../../store/completionQueue';
import EntryCard from './EntryCard';
import EntryVisibility from './EntryVisibility';

const WAITING_STATUS = { name: 'Waiting to sync', tone: 'urgent' };
const REFUSED_STATUS = { name: 'Not recorded', tone: 'error' };

/** An entry of the offline queue: waiting, or refused by the server. */
const UnsyncedCard = ({ entry }) => {
  const dismissEntry = useDismissQueuedCompletion();

  if (entry.refusal) {
    return (
      <EntryCard entry={entry} status={REFUSED_STATUS}>
        <View style={styles.refusal}>
          <Notice message={entry.refusal} />
          <Button variant="text" onPress={() => dismissEntry(entry.id)}>
            Dismiss
          </Button>
        </View>
      </EntryCard>
    );
  }
  return (
    <EntryCard entry={entry} status={WAITING_STATUS}>
      <EntryVisibility entry={entry} />
      <SecondaryText>{formatOutcome(entry)}</SecondaryText>
    </EntryCard>
  );
};

const styles = StyleSheet.create({
  refusal: { flex: 1 },
});

export default UnsyncedCard;

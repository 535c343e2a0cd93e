import { useNavigation } from '@react-navigation/native';
import { LETTER_STATUSES } from '@townbell/common/letters.js';
import { formatOfficialName } from '@townbell/common/officials.js';
import { formatOutcome } from '@townbell/common/outcomes.js';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { useIsOffline } from '../../store/reachability';
import { OUTCOME_TONES } from '../../utils/completions';
import EntryCard from './EntryCard';
import EntryVisibility from './EntryVisibility';
import RetryButton from './RetryButton';

const HistoryCard = ({ item }) => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const entry = {
    ...item,
    actionTitle: item.action?.title ?? null,
    officialName: item.official && formatOfficialName(item.official),
  };
  const status = {
    name: formatOutcome(item),
    tone: OUTCOME_TONES[item.outcome],
  };
  const openLetter = () =>
    navigation.navigate('SentLetter', { completionId: item.id });

  return (
    <EntryCard entry={entry} status={status}>
      <EntryVisibility entry={entry} disabled={isOffline} />
      {LETTER_STATUSES.includes(item.outcome) && (
        <Button variant="text" style={styles.textButton} onPress={openLetter}>
          View letter
        </Button>
      )}
      {item.outcome === 'failed' && item.action && (
        <View style={styles.retry}>
          <RetryButton completionId={item.id} variant="tonal" />
        </View>
      )}
    </EntryCard>
  );
};

const styles = StyleSheet.create({
  // Cancels the button's padding, so that its label aligns with the card's content.
  textButton: { marginHorizontal: -16 },
  retry: { width: '100%', gap: 8, paddingBottom: 12 },
});

export default HistoryCard;

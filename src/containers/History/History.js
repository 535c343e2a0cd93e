import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import MissingNameNotice from '../../components/MissingNameNotice';
import OutcomeCounts from '../../components/OutcomeCounts';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SectionHeading from '../../components/SectionHeading';
import { useQueuedCompletions } from '../../store/completionQueue';
import { useHistory, useHistoryCounts } from '../../store/history';
import { SCREEN_MARGIN } from '../../theme';
import HistoryCard from './HistoryCard';
import UnsyncedCard from './UnsyncedCard';

const History = ({ navigation }) => {
  const history = useHistory();
  const counts = useHistoryCounts();
  // After a timeout the server can have an entry that is still queued here.
  const unsyncedEntries = useQueuedCompletions().filter(
    entry => !history.data?.some(item => item.id === entry.id),
  );

  const header = (
    <View style={styles.header}>
      {unsyncedEntries.length > 0 && (
        <Section title="Not synced">
          <MissingNameNotice />
          {unsyncedEntries.map(entry => (
            <UnsyncedCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      {counts.length > 0 && (
        <>
          <Section title="Your totals">
            <OutcomeCounts counts={counts} />
          </Section>
          <SectionHeading>Newest first</SectionHeading>
        </>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="history"
      title="Nothing here yet"
      message="Your calls, letters, tweets and signatures will be listed here.">
      <Button onPress={() => navigation.navigate('Discover')}>
        Find a cause
      </Button>
    </EmptyState>
  );

  return (
    <Screen title="History">
      <QueryList
        hasCards
        query={history}
        header={header}
        empty={unsyncedEntries.length > 0 ? null : emptyState}
        renderItem={item => <HistoryCard item={item} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});

export default History;

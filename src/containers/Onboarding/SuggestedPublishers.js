import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import PublisherRow from '../../components/PublisherRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SecondaryText from '../../components/SecondaryText';
import { useSuggestedPublishers } from '../../store/publishers';
import { SCREEN_MARGIN } from '../../theme';
import FinishButton from './FinishButton';

const Introduction = () => (
  <View style={styles.introduction}>
    <SecondaryText variant="bodyLarge">
      They'll alert you when a call or a letter can change a vote. You can find
      more later in Discover.
    </SecondaryText>
  </View>
);

const SuggestedPublishers = () => {
  const query = useSuggestedPublishers();
  return (
    <Screen
      title="Choose who to follow"
      footer={<FinishButton>Done</FinishButton>}>
      <QueryList
        query={query}
        header={query.data?.length > 0 ? <Introduction /> : null}
        renderItem={publisher => <PublisherRow publisher={publisher} />}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="No suggestions right now"
            message="Look for organizations and officials later in Discover."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});

export default SuggestedPublishers;

import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import ActionCount from '../../components/ActionCount';
import DeadlinePill from '../../components/DeadlinePill';
import Headline from '../../components/Headline';
import Notice from '../../components/Notice';
import PublisherByline from '../../components/PublisherByline';

// Only editors and admins can open a draft or a removed action.
const STATE_MESSAGES = {
  draft: "This is a draft. People can act on it once it's published.",
  removed: 'An admin removed this action.',
};

const ActionSummary = ({ action, state }) => (
  <View style={styles.summary}>
    <PublisherByline
      publisher={action.publisher}
      publishedAt={action.publishedAt}
    />
    <Headline>{action.title}</Headline>
    <View style={styles.status}>
      <DeadlinePill action={action} />
      <ActionCount action={action} showsSignatures={false} />
    </View>
    {action.body ? (
      <Text variant="bodyLarge" selectable>
        {action.body}
      </Text>
    ) : null}
    {STATE_MESSAGES[state] && <Notice message={STATE_MESSAGES[state]} />}
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: 8 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});

export default ActionSummary;

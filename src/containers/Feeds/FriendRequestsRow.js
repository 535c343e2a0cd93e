import { formatQuantity } from '@townbell/common/text.js';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import { useIncomingRequests } from '../../store/friends';
import { SCREEN_MARGIN } from '../../theme';

const FriendRequestsRow = ({ onPress }) => {
  const { data: people = [], hasNextPage } = useIncomingRequests();
  if (people.length === 0) {
    return null;
  }
  return (
    <Card hasRows style={styles.card}>
      <LinkRow
        icon="account-clock-outline"
        title={
          hasNextPage
            ? `${people.length}+ friend requests`
            : formatQuantity(people.length, 'friend request')
        }
        description="Waiting for your answer"
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
});

export default FriendRequestsRow;

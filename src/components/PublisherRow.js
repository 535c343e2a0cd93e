import { formatQuantity } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';

import { PUBLISHER_TYPE_LABELS } from '../utils/labels';
import Avatar from './Avatar';
import FollowButton from './FollowButton';
import Row from './Row';
import { useIsTextLarge } from './useIsTextLarge';

function describePublisher({ type, followerCount }) {
  const followers = formatQuantity(followerCount, 'follower');
  return type === 'official'
    ? `${PUBLISHER_TYPE_LABELS.official}\n${followers}`
    : followers;
}

/** A publisher with Follow or Unfollow beside it. `onPress` is optional. */
const PublisherRow = ({ publisher, onPress }) => {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={!isTextLarge && styles.line}>
      <Row
        title={publisher.name}
        description={describePublisher(publisher)}
        leading={<Avatar name={publisher.name} />}
        onPress={onPress}
        style={!isTextLarge && styles.identity}
      />
      <FollowButton publisher={publisher} style={styles.button} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  // Leaves 8 points between the name and the button.
  identity: { flex: 1, marginRight: -24 },
  button: { marginHorizontal: 16, marginVertical: 8 },
});

export default PublisherRow;

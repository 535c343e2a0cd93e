import { formatQuantity } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';

import { PUBLISHER_TYPE_LABELS } from '../utils/labels';
import Avatar from './Avatar';
import FollowButton from './FollowButton';
import Row from './Row';

function describePublisher({ type, followerCount }) {
  const followers = formatQuantity(followerCount, 'follower');
  return type === 'official'
    ? `${PUBLISHER_TYPE_LABELS.official}\n${followers}`
    : followers;
}

/** A publisher with Follow or Unfollow beside it. `onPress` is optional. */
const PublisherRow = ({ publisher, onPress }) => (
  <View style={styles.line}>
    <Row
      title={publisher.name}
      description={describePublisher(publisher)}
      leading={<Avatar name={publisher.name} />}
      onPress={onPress}
      style={styles.identity}
    />
    <FollowButton publisher={publisher} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
  button: { minWidth: 96, marginRight: 16, marginVertical: 8 },
});

export default PublisherRow;

import { formatOfficialName, formatSeat } from '@townbell/common/officials.js';
import { formatQuantity } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { PUBLISHER_TYPE_LABELS } from '../utils/labels';
import Pill from './Pill';
import ProfileHeading from './ProfileHeading';
import SecondaryText from './SecondaryText';

function describeType({ type, official }) {
  return official
    ? `Office of ${formatOfficialName(official)} (${formatSeat(official)})`
    : PUBLISHER_TYPE_LABELS[type];
}

const PublisherSummary = ({ publisher }) => (
  <View style={styles.summary}>
    <ProfileHeading title={publisher.name}>
      <SecondaryText>{describeType(publisher)}</SecondaryText>
    </ProfileHeading>
    {publisher.verified && (
      <View style={styles.pills}>
        <Pill tone="info" icon="check-decagram">
          Verified
        </Pill>
        <Pill icon="account-multiple-outline">
          {formatQuantity(publisher.followerCount, 'follower')}
        </Pill>
      </View>
    )}
    <Text variant="bodyLarge">{publisher.bio}</Text>
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: 12 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default PublisherSummary;

import { formatSeat } from '@townbell/common/officials.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Avatar from '../../components/Avatar';
import SecondaryText from '../../components/SecondaryText';

const ProfileSummary = ({ user }) => {
  const location = [user.state && formatSeat(user), user.zip]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.summary}>
      <Avatar name={user.displayName ?? user.email} size={64} />
      <View style={styles.texts}>
        <Text variant="headlineSmall">{user.displayName ?? 'No name yet'}</Text>
        <SecondaryText>{user.email}</SecondaryText>
        {location ? <SecondaryText>{location}</SecondaryText> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
});

export default ProfileSummary;

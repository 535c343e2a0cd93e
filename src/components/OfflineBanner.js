import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useIsOffline } from '../store/reachability';
import { getToneColors, SCREEN_MARGIN } from '../theme';
import Icon from './Icon';

const OfflineBanner = () => {
  const { color, backgroundColor } = getToneColors(useTheme(), 'urgent');
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}>
      <Icon name="wifi-off" size={16} color={color} />
      <Text variant="labelMedium" style={[styles.text, { color }]}>
        Offline. You can still call and tweet.
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});

export default OfflineBanner;

import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useIsOffline, useServerCheck } from '../store/reachability';
import { getToneColors, SCREEN_MARGIN } from '../theme';
import Button from './Button';
import Icon from './Icon';

const OfflineBanner = () => {
  const { color, backgroundColor } = getToneColors(useTheme(), 'urgent');
  const { canRetry, isChecking, retryCheck } = useServerCheck();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View accessible role="status" aria-live="polite" style={styles.status}>
        <Icon name="wifi-off" size={16} color={color} />
        <Text variant="labelMedium" style={[styles.text, { color }]}>
          Offline. You can still call and tweet.
        </Text>
      </View>
      {canRetry && (
        <Button
          variant="text"
          isCompact
          isLoading={isChecking}
          onPress={retryCheck}>
          Try again
        </Button>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  status: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});

export default OfflineBanner;

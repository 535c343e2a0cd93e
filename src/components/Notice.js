import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { getToneColors } from '../theme';
import Icon from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** An explanation in the flow of a screen. `children` go below the message. */
const Notice = ({ message, tone = 'neutral', icon, children }) => {
  const { color, backgroundColor } = getToneColors(useTheme(), tone);
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon
          name={
            icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
          }
          size={20}
          color={color}
        />
        <Text variant="bodyMedium" style={[styles.message, { color }]}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: 12, padding: 12, gap: 8 },
  line: { flexDirection: 'row', gap: 8 },
  message: { flex: 1 },
});

export default Notice;

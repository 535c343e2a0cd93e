import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { getToneColors } from '../theme';
import Icon from './Icon';

const Pill = ({ children, tone = 'neutral', icon, style }) => {
  const { color, backgroundColor } = getToneColors(useTheme(), tone);
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {children}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});

export default Pill;

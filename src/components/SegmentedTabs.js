import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../theme';

/** Switches between the lists of one screen. Each of `tabs` is `{ value, label }`. */
const SegmentedTabs = ({ tabs, value, onChange }) => {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? colors.primary : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && { borderColor: color }]}>
            <Text variant="labelLarge" style={[styles.label, { color }]}>
              {tab.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, marginBottom: 12 },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});

export default SegmentedTabs;

import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { useIsTextLarge } from '../useIsTextLarge';
import FieldFrame from './FieldFrame';

/** Radio buttons in a grid, for `options` whose labels are a few characters. */
const ChoiceGrid = ({ label, options, value, onChange }) => {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <TouchableRipple
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              borderless
              onPress={() => onChange(option.value)}
              style={[
                styles.cell,
                isTextLarge && styles.wideCell,
                isChecked && { backgroundColor: colors.primary },
              ]}>
              <Text
                variant="bodyLarge"
                style={isChecked && { color: colors.onPrimary }}>
                {option.label}
              </Text>
            </TouchableRipple>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minWidth: '16.6%',
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 22,
  },
  wideCell: { minWidth: '25%' },
});

export default ChoiceGrid;

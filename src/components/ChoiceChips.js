import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import Icon from './Icon';

/**
 * A wrapping row of `options`, each `{ value, label, icon? }`. An array `value`
 * makes them checkboxes; any other makes them radio buttons.
 */
const ChoiceChips = ({ label, options, value, onChange, disabled = false }) => {
  const { colors } = useTheme();
  const isMultiple = Array.isArray(value);
  const selectedValues = isMultiple ? value : [value];

  const selectOption = option => {
    if (!isMultiple) {
      onChange(option.value);
    } else if (value.includes(option.value)) {
      onChange(value.filter(other => other !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  };

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, disabled && styles.disabled]}>
      {options.map(option => {
        const isChecked = selectedValues.includes(option.value);
        const color = isChecked
          ? colors.onPrimaryContainer
          : colors.onSurfaceVariant;
        const icon = isChecked ? 'check' : option.icon;
        const chipColors = isChecked
          ? {
              backgroundColor: colors.primaryContainer,
              borderColor: colors.primary,
            }
          : {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            };
        return (
          <TouchableRipple
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            borderless
            disabled={disabled}
            onPress={() => selectOption(option)}
            style={[styles.chip, chipColors]}>
            <View style={styles.content}>
              {icon && <Icon name={icon} size={18} color={color} />}
              <Text variant="titleSmall" style={[styles.label, { color }]}>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  disabled: { opacity: 0.6 },
  chip: {
    minHeight: 44,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 12,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});

export default ChoiceChips;

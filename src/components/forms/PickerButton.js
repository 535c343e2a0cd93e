import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import Icon from '../Icon';

/** Looks like a text field and opens a picker. `text` is the chosen value, if any. */
const PickerButton = ({
  label,
  text,
  placeholder = 'Choose',
  icon = 'menu-down',
  disabled,
  onPress,
  style,
}) => {
  const { colors } = useTheme();
  const color = text && !disabled ? colors.onSurface : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="button"
      aria-label={`${label}: ${text ?? placeholder}`}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: disabled ? colors.surfaceDisabled : colors.surface,
          borderColor: colors.outline,
        },
        style,
      ]}>
      <View style={styles.content}>
        <Text variant="bodyLarge" style={[styles.text, { color }]}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 12,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});

export default PickerButton;

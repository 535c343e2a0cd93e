import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../theme';
import Icon from './Icon';
import { useIsTextLarge } from './useIsTextLarge';

function getButtonColors(colors, variant, isDisabled) {
  const { color, backgroundColor } = {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: {
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    danger: { color: colors.onError, backgroundColor: colors.error },
    text: { color: colors.primary },
    dangerText: { color: colors.error },
    inverseText: { color: colors.inversePrimary },
  }[variant];
  return isDisabled
    ? {
        color: colors.onSurfaceDisabled,
        backgroundColor: backgroundColor && colors.surfaceDisabled,
      }
    : { color, backgroundColor };
}

// Paper's Button truncates its label; this one wraps, for large text sizes.
const Button = ({
  children,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  isCompact = false,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { color, backgroundColor } = getButtonColors(colors, variant, disabled);
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor }, style]}
      {...props}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && (
          <ActivityIndicator size="small" color={color} aria-hidden />
        )}
        {!isLoading && !isTextLarge && icon && (
          <Icon name={icon} size={20} color={color} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: MIN_TOUCH_SIZE / 2,
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  compactContent: { paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;

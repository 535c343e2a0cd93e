import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Text, useTheme } from 'react-native-paper';

import { toastAtom } from '../store/toast';
import Button from './Button';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10000;

/**
 * Laid out between a screen's content and its footer, so it covers no button.
 * Paper's Snackbar is not used: its action cannot wrap, and leaves a small screen.
 */
const Toast = () => {
  const { colors } = useTheme();
  const [currentToast, setToast] = useAtom(toastAtom);
  const toast = useIsFocused() ? currentToast : null;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = toast.action
        ? ACTION_DURATION_MS
        : MESSAGE_DURATION_MS;
      const timer = setTimeout(() => setToast(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }

  const runAction = () => {
    setToast(null);
    toast.action.onPress();
  };

  return (
    <KeyboardStickyView>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <Text
          variant="bodyMedium"
          style={[styles.message, { color: colors.inverseOnSurface }]}>
          {toast.message}
        </Text>
        {toast.action && (
          <Button variant="inverseText" isCompact onPress={runAction}>
            {toast.action.label}
          </Button>
        )}
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: 8,
    paddingHorizontal: 8,
    borderRadius: 12,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
});

export default Toast;

import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { toastAtom } from '../store/toast';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10000;

/** Rendered by each screen above its footer, so it never covers a main button. */
const Toast = () => {
  const [currentToast, setToast] = useAtom(toastAtom);
  const toast = useIsFocused() ? currentToast : null;
  useAnnouncement(toast?.message);

  // Snackbar's own timer would not restart when one toast replaces another.
  useEffect(() => {
    if (toast) {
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
  return (
    <KeyboardStickyView style={styles.anchor}>
      <Snackbar
        visible
        role="alert"
        duration={Infinity}
        action={toast.action}
        onDismiss={() =>
          setToast(latestToast => (latestToast === toast ? null : latestToast))
        }
        wrapperStyle={styles.wrapper}
        style={styles.toast}>
        {toast.message}
      </Snackbar>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: { borderRadius: 12 },
});

export default Toast;

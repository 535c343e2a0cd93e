import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect, useId } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';

import { openOverlayIdsAtom } from '../store/overlays';
import { useAnnouncement } from './useAnnouncement';

/**
 * A modal layer over the whole app, open while it is mounted. React Native's
 * Modal is not used: iOS refuses to present one while another is open or closing.
 */
const Overlay = ({ label, onClose, style, children }) => {
  const overlayId = useId();
  const [openOverlayIds, setOpenOverlayIds] = useAtom(openOverlayIdsAtom);
  // A link or a notification can open another screen over this overlay's own.
  const isScreenFocused = useIsFocused();
  const isTopmost = openOverlayIds.at(-1) === overlayId;
  useAnnouncement(label);

  useEffect(() => {
    if (isScreenFocused) {
      Keyboard.dismiss();
      setOpenOverlayIds(ids => [...ids, overlayId]);
      return () => setOpenOverlayIds(ids => ids.filter(id => id !== overlayId));
    }
  }, [isScreenFocused, overlayId, setOpenOverlayIds]);

  useEffect(() => {
    if (Platform.OS === 'android' && isTopmost) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose?.();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isTopmost, onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          style,
          !isScreenFocused && styles.hidden,
        ]}>
        {children}
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

export default Overlay;

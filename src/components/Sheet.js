import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Headline from './Headline';
import Overlay from './Overlay';

// The library's own handle and background are announced as sliders.
const Handle = () => {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
};

const Background = ({ style }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
};

/**
 * A bottom sheet, open while it is mounted. Keep text fields on screens instead.
 * Without `onClose`, neither a swipe, the backdrop nor Back dismisses it.
 */
const Sheet = ({ title, onClose, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isDismissible = Boolean(onClose);
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={{ backgroundColor: colors.backdrop }}>
      {isDismissible && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={styles.backdrop}
        />
      )}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose={isDismissible}
        topInset={insets.top}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}>
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
            <Headline>{title}</Headline>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  background: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginVertical: 12,
    opacity: 0.5,
  },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 8 },
});

export default Sheet;

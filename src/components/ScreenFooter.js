import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme';

/** Holds a screen's main buttons in thumb reach, above the keyboard when it is open. */
const ScreenFooter = ({ children }) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: bottom,
        },
      ]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: { maxHeight: '45%', borderTopWidth: 1 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});

export default ScreenFooter;

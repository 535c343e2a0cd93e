import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Headline from './Headline';
import Overlay from './Overlay';

/** The title and `children` scroll; `footer` stays on screen. */
const Dialog = ({ title, footer, onClose, children }) => {
  const { colors } = useTheme();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          <Headline>{title}</Headline>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
  dialog: { flexShrink: 1, gap: 16, paddingVertical: 24, borderRadius: 28 },
  scrollView: { flexGrow: 0 },
  content: { gap: 16, paddingHorizontal: 24 },
  footer: { paddingHorizontal: 24 },
});

export default Dialog;

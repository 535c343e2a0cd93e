import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

// Built on Modal, not Paper's portal, so it also opens above sheets and pickers
// and keeps the screen reader's focus inside.
const Dialog = ({ title, onClose, children }) => {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
  dialog: { flexGrow: 0, borderRadius: 28 },
  content: { gap: 16, padding: 24 },
});

export default Dialog;

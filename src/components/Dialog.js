import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Headline from './Headline';
import Overlay from './Overlay';

const Dialog = ({ title, onClose, children }) => {
  const { colors } = useTheme();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}>
        <Headline>{title}</Headline>
        {children}
      </ScrollView>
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
  dialog: { flexGrow: 0, borderRadius: 28 },
  content: { gap: 16, padding: 24 },
});

export default Dialog;

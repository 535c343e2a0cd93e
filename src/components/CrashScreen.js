import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Button from './Button';
import EmptyState from './EmptyState';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved calls and drafts are safe.">
        <Button onPress={resetErrorBoundary}>Reopen Townbell</Button>
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});

export default CrashScreen;

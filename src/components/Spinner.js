import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const Spinner = () => {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { margin: 32 },
});

export default Spinner;

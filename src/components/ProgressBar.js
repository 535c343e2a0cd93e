import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar, useTheme } from 'react-native-paper';

/** `progress` is a fraction; values above 1 show as full. */
const ProgressBar = ({ progress, label }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={Math.min(1, progress)}
        style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});

export default ProgressBar;

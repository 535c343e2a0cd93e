import { StyleSheet, View } from 'react-native';

/** Puts two children at opposite ends of a line, and wraps them when they do not fit. */
const SplitRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});

export default SplitRow;

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shares a line between buttons, and wraps them when they do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;

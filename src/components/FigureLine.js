import { formatCount } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import SecondaryText from './SecondaryText';

const FigureLine = ({ label, count, note }) => (
  <View accessible style={styles.line}>
    <Text variant="bodyLarge" style={styles.label}>
      {label}
    </Text>
    {note ? <SecondaryText>{note}</SecondaryText> : null}
    <Text variant="titleMedium">{formatCount(count)}</Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1 },
});

export default FigureLine;

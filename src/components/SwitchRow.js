import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import Row from './Row';

// The system's switch is under 44 points tall, so the texts toggle it too.
// Screen readers get the switch as the only control.
const SwitchRow = ({
  title,
  label = title,
  value,
  onValueChange,
  disabled,
  style,
  ...rowProps
}) => (
  <View style={[styles.line, style]}>
    <Row
      role="none"
      accessible={false}
      tabIndex={-1}
      title={title}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.texts}
      {...rowProps}
    />
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onValueChange}
      disabled={disabled}
      hitSlop={12}
      style={styles.switch}
    />
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingRight: 16 },
  texts: { flex: 1 },
  switch: { alignSelf: 'center' },
});

export default SwitchRow;

import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { getToneColors } from '../../theme';
import { splitWallClock } from '../../utils/wallClock';

// Decorative: the text beside it gives the date, and scales.
const DateTile = ({ wallClock }) => {
  const { color, backgroundColor } = getToneColors(useTheme(), 'info');
  const { date } = splitWallClock(wallClock);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text variant="labelSmall" allowFontScaling={false} style={{ color }}>
        {format(date, 'MMM').toUpperCase()}
      </Text>
      <Text variant="headlineSmall" allowFontScaling={false} style={{ color }}>
        {date.getDate()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 56,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default DateTile;

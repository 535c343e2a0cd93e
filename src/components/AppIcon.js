import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '../theme';
import BellMark from './BellMark';

const AppIcon = () => (
  <View style={styles.tile}>
    <BellMark size={24} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND_COLORS.navy,
  },
});

export default AppIcon;

import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SCREEN_MARGIN } from '../theme';

const MAX_TITLE_SCALE = 1.4;

/** With a `leading` button the title is small; without one it is a tab's large title. */
const ScreenHeader = ({ title, leading, actions }) => (
  <View style={styles.header}>
    {leading}
    <View style={[styles.title, !leading && styles.largeTitle]}>
      {title ? (
        <Text
          role="heading"
          variant={leading ? 'titleLarge' : 'headlineMedium'}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          numberOfLines={2}>
          {title}
        </Text>
      ) : null}
    </View>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
  },
  title: { flex: 1, paddingHorizontal: 4 },
  largeTitle: { paddingLeft: SCREEN_MARGIN - 4 },
});

export default ScreenHeader;

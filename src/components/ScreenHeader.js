import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SCREEN_MARGIN } from '../theme';

const MAX_TITLE_SCALE = 1.4;

/** With a `leading` button the title is small; without one it is a tab's large title. */
const ScreenHeader = ({ title, leading, actions }) => (
  <View style={[styles.header, !leading && styles.largeHeader]}>
    {leading}
    <View style={leading ? styles.title : styles.largeTitle}>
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
  // With large text the actions move below the title instead of breaking its word.
  largeHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  largeTitle: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: SCREEN_MARGIN - 4,
    paddingRight: 4,
  },
});

export default ScreenHeader;

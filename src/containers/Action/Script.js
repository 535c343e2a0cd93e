import { fillTemplateSegments } from '@townbell/common/placeholders.js';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useUser } from '../../store/session';
import { CARD_RADIUS, FONTS } from '../../theme';

/** Shows `template` filled in for `official`, large enough to read during a call. */
const Script = ({ template, official }) => {
  const { colors } = useTheme();
  const segments = fillTemplateSegments(template, {
    user: useUser(),
    official,
  });
  return (
    <View style={[styles.box, { backgroundColor: colors.script }]}>
      <Text selectable style={styles.text}>
        {segments.map(({ text, isFilled }, index) =>
          isFilled ? (
            <Text key={index} style={FONTS.bold}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  box: { borderRadius: CARD_RADIUS, padding: 16 },
  text: { fontSize: 18, lineHeight: 26 },
});

export default Script;

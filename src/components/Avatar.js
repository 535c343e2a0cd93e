import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AVATAR_COLORS, FONTS } from '../theme';
import { getInitials } from '../utils/initials';

function pickFill(name) {
  const codePointSum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_COLORS.fills[codePointSum % AVATAR_COLORS.fills.length];
}

/** Officials use `isNeutral`, so that no colour suggests a party. */
const Avatar = ({ name, size = 40, isNeutral = false }) => {
  const backgroundColor = isNeutral
    ? AVATAR_COLORS.neutralFill
    : pickFill(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.38 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  initials: { ...FONTS.bold, color: AVATAR_COLORS.text },
});

export default Avatar;

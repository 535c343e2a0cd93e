import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { CARD_RADIUS } from '../theme';

/** `hasRows` drops the padding, for children that are full-width rows. */
const Card = ({ children, hasRows = false, onPress, style, ...props }) => {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    style,
  ];
  const content = (
    <View style={hasRows ? styles.rows : styles.content}>{children}</View>
  );

  return onPress ? (
    <TouchableRipple
      role="button"
      borderless
      onPress={onPress}
      style={cardStyle}
      {...props}>
      {content}
    </TouchableRipple>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
  content: { padding: 16, gap: 12 },
  rows: { paddingVertical: 4 },
});

export default Card;

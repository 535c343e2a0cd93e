import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import Icon from './Icon';
import SecondaryText from './SecondaryText';
import { useIsTextLarge } from './useIsTextLarge';

/**
 * A list row: `icon` or `leading`, the texts and `children`, then `trailing`.
 * A row with `onPress` must not hold another control. With large text, `icon`
 * and `leading` are omitted, so they must be decorative.
 */
const Row = ({
  title,
  maxTitleLineCount,
  description,
  icon,
  leading,
  trailing,
  children,
  onPress,
  ...props
}) => {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const decoration = icon ? (
    <Icon name={icon} color={colors.primary} />
  ) : (
    leading
  );
  const content = (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      {!isTextLarge && decoration}
      <View style={isTextLarge ? styles.wideTexts : styles.texts}>
        <Text variant="titleMedium" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
        {children}
      </View>
      {trailing}
    </View>
  );

  return onPress ? (
    <TouchableRipple role="button" onPress={onPress} {...props}>
      {content}
    </TouchableRipple>
  ) : (
    <View {...props}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  // A wide `trailing` moves below the texts instead of breaking their words.
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  wideTexts: { flexGrow: 1, flexBasis: '65%' },
});

export default Row;

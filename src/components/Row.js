import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import Icon from './Icon';
import SecondaryText from './SecondaryText';

/**
 * A list row: `icon` or `leading`, the texts and `children`, then `trailing`.
 * A row with `onPress` must not hold another control.
 */
const Row = ({
  title,
  description,
  icon,
  leading,
  trailing,
  children,
  onPress,
  ...props
}) => {
  const { colors } = useTheme();
  const content = (
    <View style={styles.row}>
      {icon ? <Icon name={icon} color={colors.primary} /> : leading}
      <View style={styles.texts}>
        <Text variant="titleMedium">{title}</Text>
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
});

export default Row;

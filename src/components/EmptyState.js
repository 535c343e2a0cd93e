import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Icon from './Icon';
import SecondaryText from './SecondaryText';
import { useIsTextLarge } from './useIsTextLarge';

/** `children` hold the button that says what to do next. */
const EmptyState = ({ icon, title, message, children }) => {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.container, isTextLarge && styles.compactContainer]}>
      {!isTextLarge && (
        <View
          style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={36} color={colors.onPrimaryContainer} />
        </View>
      )}
      <Text variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <SecondaryText variant="bodyLarge" style={styles.text}>
          {message}
        </SecondaryText>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  compactContainer: { paddingHorizontal: 16, paddingVertical: 24 },
  buttons: { minWidth: 176, maxWidth: '100%', gap: 8, marginTop: 8 },
  circle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center', maxWidth: '100%' },
});

export default EmptyState;

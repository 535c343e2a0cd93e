import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Icon from './Icon';
import SecondaryText from './SecondaryText';

/** `children` hold the button that says what to do next. */
const EmptyState = ({ icon, title, message, children }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={36} color={colors.onPrimaryContainer} />
      </View>
      <Text variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <SecondaryText variant="bodyLarge" style={styles.text}>
          {message}
        </SecondaryText>
      ) : null}
      {children}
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

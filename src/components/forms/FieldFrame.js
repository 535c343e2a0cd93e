import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import SecondaryText from '../SecondaryText';
import { useAnnouncement } from '../useAnnouncement';

/** A control with its label above, and its error or hint below. */
const FieldFrame = ({ label, hint, errorMessage, children }) => {
  const { colors } = useTheme();
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View style={styles.frame}>
      <Text variant="titleSmall">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="bodySmall" style={{ color: colors.error }}>
          {errorMessage}
        </Text>
      ) : null}
      {hint ? <SecondaryText variant="bodySmall">{hint}</SecondaryText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 4 },
});

export default FieldFrame;

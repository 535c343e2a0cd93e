import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../theme';

const IconButton = ({ label, isTonal = false, ...props }) => {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      accessibilityLabel={label}
      mode={isTonal ? 'contained-tonal' : undefined}
      containerColor={isTonal ? colors.primaryContainer : undefined}
      iconColor={isTonal ? colors.onPrimaryContainer : colors.onSurface}
      style={styles.button}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});

export default IconButton;

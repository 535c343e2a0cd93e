import { Text, useTheme } from 'react-native-paper';

const SecondaryText = ({ variant = 'bodyMedium', style, ...props }) => {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
};

export default SecondaryText;

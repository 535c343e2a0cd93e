import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from './Icon';

const VerifiedBadge = ({ size = 16 }) => {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Verified">
      <Icon name="check-decagram" size={size} color={colors.primary} />
    </View>
  );
};

export default VerifiedBadge;

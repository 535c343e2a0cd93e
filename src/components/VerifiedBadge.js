import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from './Icon';

const VerifiedBadge = () => {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Verified">
      <Icon name="check-decagram" size={16} color={colors.primary} />
    </View>
  );
};

export default VerifiedBadge;

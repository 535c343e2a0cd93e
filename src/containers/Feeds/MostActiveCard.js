import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@townbell/common/text.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Card from '../../components/Card';
import SecondaryText from '../../components/SecondaryText';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useActionCounters } from '../../store/counters';

const MostActiveCard = ({ action }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { completionCount } = useActionCounters(action);
  const rise = action.hourlyRise + completionCount - action.completionCount;
  const riseText =
    rise > 0 ? `+${formatCount(rise)} this hour` : 'Quiet this hour';

  return (
    <Card
      onPress={() => navigation.navigate('Action', { actionId: action.id })}
      style={styles.card}>
      <View style={styles.texts}>
        <Text variant="headlineMedium" style={{ color: colors.primary }}>
          {formatCount(completionCount)}
          <SecondaryText>
            {completionCount === 1 ? ' person' : ' people'}
          </SecondaryText>
        </Text>
        <Text variant="labelLarge" numberOfLines={isTextLarge ? 4 : 2}>
          {action.title}
        </Text>
        <Text
          variant="bodySmall"
          style={{ color: rise > 0 ? colors.done : colors.onSurfaceVariant }}>
          {riseText}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { width: 236 },
  texts: { gap: 4 },
});

export default memo(MostActiveCard);

import { useNavigation } from '@react-navigation/native';
import {
  groupCountsByMethod,
  METHOD_TOTAL_LABELS,
} from '@townbell/common/outcomes.js';
import { formatCount } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import SecondaryText from '../../components/SecondaryText';
import { useHistoryCounts } from '../../store/history';

const MethodTotal = ({ method, count }) => (
  <View
    accessible
    role="group"
    aria-label={`${METHOD_TOTAL_LABELS[method]}: ${formatCount(count)}`}
    style={styles.total}>
    <SecondaryText variant="bodySmall">
      {METHOD_TOTAL_LABELS[method]}
    </SecondaryText>
    <Text variant="headlineSmall">{formatCount(count)}</Text>
  </View>
);

const HistorySummary = () => {
  const navigation = useNavigation();
  const totals = groupCountsByMethod(useHistoryCounts());

  return (
    <Card hasRows>
      {totals.length > 0 && (
        <>
          <View style={styles.totals}>
            {totals.map(({ method, count }) => (
              <MethodTotal key={method} method={method} count={count} />
            ))}
          </View>
          <Divider />
        </>
      )}
      <LinkRow
        title="History"
        icon="history"
        onPress={() => navigation.navigate('History')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  total: { minWidth: '33%', padding: 8 },
});

export default HistorySummary;

import {
  formatOutcome,
  groupCountsByMethod,
  METHOD_TOTAL_LABELS,
} from '@townbell/common/outcomes.js';
import { formatCount } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { METHOD_LABELS } from '../utils/labels';
import Card from './Card';
import Row from './Row';
import SecondaryText from './SecondaryText';

function formatOutcomeCount(row) {
  return `${formatOutcome(row)}: ${formatCount(row.count)}`;
}

const MethodRow = ({ method, count, outcomes }) => {
  const title = METHOD_TOTAL_LABELS[method];
  const outcomeTexts = outcomes.map(formatOutcomeCount);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${title}: ${formatCount(count)}. ${outcomeTexts.join(', ')}`}
      icon={METHOD_LABELS[method].icon}
      title={title}
      trailing={<Text variant="headlineSmall">{formatCount(count)}</Text>}>
      <View style={styles.outcomes}>
        {outcomeTexts.map(text => (
          <SecondaryText key={text} variant="bodySmall">
            {text}
          </SecondaryText>
        ))}
      </View>
    </Row>
  );
};

/** Totals by method, each split by outcome. `counts` are `{ method, outcome, count }`. */
const OutcomeCounts = ({ counts }) => (
  <Card hasRows>
    {groupCountsByMethod(counts).map(group => (
      <MethodRow key={group.method} {...group} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
});

export default OutcomeCounts;

import { formatCount } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Card from '../../components/Card';
import Pill from '../../components/Pill';
import ProgressBar from '../../components/ProgressBar';
import SecondaryText from '../../components/SecondaryText';
import GrowthChart from './GrowthChart';

const StatePill = ({ state, isStale }) => {
  if (state === 'removed') {
    return <Pill tone="error">Removed</Pill>;
  }
  if (state === 'closed') {
    return <Pill icon="lock-outline">Closed</Pill>;
  }
  return isStale ? (
    <Pill tone="urgent">Not updating</Pill>
  ) : (
    <Pill tone="done" icon="circle-medium">
      Live
    </Pill>
  );
};

const ResultsSummary = ({ results, isStale }) => {
  const { colors } = useTheme();
  const { completionCount, signerCount, petitionGoal } = results;
  const hasGoal = results.methods.includes('petition') && petitionGoal !== null;

  return (
    <Card>
      <View style={styles.headline}>
        <View accessible>
          <Text variant="headlineLarge" style={{ color: colors.primary }}>
            {formatCount(completionCount)}
          </Text>
          <SecondaryText>
            {completionCount === 1
              ? 'person took action'
              : 'people took action'}
          </SecondaryText>
        </View>
        <StatePill state={results.state} isStale={isStale} />
      </View>
      {completionCount > 0 && <GrowthChart series={results.series} />}
      {hasGoal && (
        <View style={styles.goal}>
          <Text variant="titleSmall">
            {`${formatCount(signerCount)} of ${formatCount(petitionGoal)} signed`}
          </Text>
          <ProgressBar
            label="Signatures toward the goal"
            progress={signerCount / petitionGoal}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
  },
  goal: { gap: 8, paddingTop: 4 },
});

export default ResultsSummary;

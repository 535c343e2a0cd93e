import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import FigureLine from '../../components/FigureLine';
import InlineQueryFallback from '../../components/InlineQueryFallback';
import ProgressBar from '../../components/ProgressBar';
import SecondaryText from '../../components/SecondaryText';
import Section from '../../components/Section';
import { usePushFunnel } from '../../store/notifications';

const STAGES = [
  { label: 'Sent', key: 'sentCount' },
  { label: 'Delivered', key: 'deliveredCount' },
  { label: 'Opened', key: 'openedCount' },
  { label: 'Acted', key: 'actedCount' },
];

const FunnelStages = ({ funnel }) => {
  if (funnel.sentCount === 0) {
    return <SecondaryText>No followers have been notified.</SecondaryText>;
  }
  return (
    <>
      {STAGES.map(({ label, key }) => {
        const fraction = funnel[key] / funnel.sentCount;
        return (
          <View key={key} style={styles.stage}>
            <FigureLine
              label={label}
              count={funnel[key]}
              note={`${Math.round(fraction * 100)}%`}
            />
            <ProgressBar label={label} progress={fraction} />
          </View>
        );
      })}
      <SecondaryText>
        Acted counts only people who opened the notification.
      </SecondaryText>
    </>
  );
};

const PushFunnel = ({ actionId }) => {
  const query = usePushFunnel(actionId);
  return (
    <Section title="Notification">
      <Card>
        {query.data ? (
          <FunnelStages funnel={query.data} />
        ) : (
          <InlineQueryFallback query={query} />
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  stage: { gap: 4 },
});

export default PushFunnel;

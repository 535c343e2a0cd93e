import { useIsFocused } from '@react-navigation/native';
import { Text } from 'react-native-paper';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import OutcomeCounts from '../../components/OutcomeCounts';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useIsOffline } from '../../store/reachability';
import { useResults, useExportResults } from '../../store/results';
import { listContactMethods } from '../../utils/targets';
import OfficialResults from './OfficialResults';
import PushFunnel from './PushFunnel';
import ResultsSummary from './ResultsSummary';

const ExportButton = ({ actionId }) => {
  const csvExport = useExportResults(actionId);
  const isOffline = useIsOffline();
  return (
    <>
      {csvExport.error && (
        <Notice tone="error" message={csvExport.error.message} />
      )}
      <Button
        icon="tray-arrow-up"
        disabled={isOffline}
        isLoading={csvExport.isPending}
        onPress={() => csvExport.mutate()}>
        Export CSV
      </Button>
    </>
  );
};

const ActionResults = ({ route }) => {
  const { actionId } = route.params;
  const query = useResults(actionId, { isFocused: useIsFocused() });
  const isOffline = useIsOffline();
  const results = query.data;
  if (!results) {
    return (
      <Screen title="Results">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const hasTargets = listContactMethods(results.methods).length > 0;
  return (
    <Screen title="Results" footer={<ExportButton actionId={actionId} />}>
      <ScrollContent>
        <Text variant="titleLarge">{results.title}</Text>
        <ResultsSummary
          results={results}
          isStale={isOffline || query.isError}
        />
        <Section title="By method and outcome">
          {results.counts.length > 0 ? (
            <OutcomeCounts counts={results.counts} />
          ) : (
            <Notice message="Totals appear here as people take action." />
          )}
        </Section>
        {hasTargets && <OfficialResults results={results} />}
        <PushFunnel actionId={actionId} />
      </ScrollContent>
    </Screen>
  );
};

export default ActionResults;

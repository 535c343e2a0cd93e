import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import { formatDate } from '../../utils/dates';
import ResolutionButtons from './ResolutionButtons';
import { TARGET_LABELS } from './targetLabels';

const TargetRow = ({ report: { targetType, targetId, target } }) => {
  const navigation = useNavigation();
  const { name: typeName, icon } = TARGET_LABELS[targetType];
  if (targetType === 'user') {
    return <Row icon={icon} title={target.name} description={typeName} />;
  }

  const openTarget = () =>
    targetType === 'action'
      ? navigation.navigate('Action', { actionId: targetId })
      : navigation.navigate('Event', { eventId: targetId });

  return (
    <LinkRow
      icon={icon}
      title={target.name}
      description={`${typeName} by ${target.publisherName}`}
      onPress={openTarget}
    />
  );
};

const ReportCard = ({ report }) => (
  <Card hasRows>
    <TargetRow report={report} />
    <View style={styles.body}>
      <Divider />
      <Text variant="bodyLarge" selectable>
        {report.reason}
      </Text>
      <SecondaryText variant="bodySmall">
        {`Reported by ${report.reporterName ?? 'someone without a name'} on ${formatDate(report.createdAt)}`}
      </SecondaryText>
      <ResolutionButtons report={report} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  body: { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
});

export default ReportCard;

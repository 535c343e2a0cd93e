import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import { formatDateTime } from '../../utils/dates';
import { METHOD_LABELS } from '../../utils/labels';

/**
 * One thing that the user did, with `status`, `{ name, tone }`. `children` are
 * its controls. A null `actionTitle` means that the action was removed.
 */
const EntryCard = ({ entry, status, children }) => {
  const navigation = useNavigation();
  const { actionId, actionTitle, officialName } = entry;
  const { name: methodName, icon } = METHOD_LABELS[entry.method];
  const title = officialName ? `${methodName} to ${officialName}` : methodName;
  const description = actionTitle ?? 'This action was removed';
  const time = formatDateTime(entry.occurredAt);
  const openAction = () => navigation.push('Action', { actionId });

  return (
    <Card hasRows>
      <Row
        icon={icon}
        title={title}
        description={description}
        disabled={!actionTitle}
        onPress={openAction}>
        <View style={styles.status}>
          <Pill tone={status.tone}>{status.name}</Pill>
          <SecondaryText variant="bodySmall">{time}</SecondaryText>
        </View>
      </Row>
      <View style={styles.controls}>{children}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 8,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
});

export default EntryCard;

import { useNavigation } from '@react-navigation/native';
import { METHODS } from '@townbell/common/constants.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useOwnCompletions } from '../store/completions';
import { isAttempt } from '../utils/completions';
import { METHOD_LABELS } from '../utils/labels';
import ActionCount from './ActionCount';
import Card from './Card';
import DeadlinePill from './DeadlinePill';
import Icon from './Icon';
import PetitionProgress from './PetitionProgress';
import Pill from './Pill';
import PublisherByline from './PublisherByline';
import SplitRow from './SplitRow';

const MethodIcons = ({ methods }) => {
  const { colors } = useTheme();
  const labels = METHODS.filter(method => methods.includes(method)).map(
    method => METHOD_LABELS[method],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={labels.map(({ name }) => name).join(', ')}
      style={styles.icons}>
      {labels.map(({ icon }) => (
        <View
          key={icon}
          style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={18} color={colors.onPrimaryContainer} />
        </View>
      ))}
    </View>
  );
};

const ParticipationPill = ({ action }) => {
  const completions = useOwnCompletions(action);
  const completion = completions.findLast(other => !isAttempt(other));
  if (completion) {
    return (
      <Pill
        tone="done"
        icon="check">{`You ${METHOD_LABELS[completion.method].pastTense}`}</Pill>
    );
  }
  return completions.some(({ method }) => method === 'call') ? (
    <Pill icon="phone-missed">You tried calling</Pill>
  ) : null;
};

const ActionCard = ({ action }) => {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Action', { actionId: action.id })}>
      <PublisherByline
        publisher={action.publisher}
        publishedAt={action.publishedAt}
      />
      <Text variant="titleLarge">{action.title}</Text>
      <PetitionProgress action={action} />
      <SplitRow>
        <MethodIcons methods={action.methods} />
        <DeadlinePill action={action} />
      </SplitRow>
      <SplitRow>
        <ActionCount action={action} />
        <ParticipationPill action={action} />
      </SplitRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', gap: 8 },
  icon: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memo(ActionCard);

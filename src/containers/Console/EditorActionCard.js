import { getActionState } from '@townbell/common/actionState.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import ActionCount from '../../components/ActionCount';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DeadlinePill from '../../components/DeadlinePill';
import OverflowMenu from '../../components/OverflowMenu';
import Pill from '../../components/Pill';
import SecondaryText from '../../components/SecondaryText';
import SplitRow from '../../components/SplitRow';
import { useCurrentTime } from '../../store/currentTime';
import { formatDate } from '../../utils/dates';
import { describeMethods } from './actionDescriptions';
import { useActionCommands } from './useActionCommands';

const STATE_LABELS = {
  draft: { name: 'Draft', tone: 'info', icon: 'pencil-outline' },
  published: { name: 'Published', tone: 'done', icon: 'check' },
  closed: { name: 'Closed', tone: 'neutral', icon: 'lock-outline' },
  removed: { name: 'Removed by an admin', tone: 'error', icon: 'cancel' },
};

const EditorActionCard = ({ action }) => {
  const state = getActionState(action, useCurrentTime());
  const [mainCommand, ...otherCommands] = useActionCommands(action, state);
  const { name, tone, icon } = STATE_LABELS[state];

  return (
    <Card role="group" aria-label={action.title}>
      <SplitRow>
        <Pill tone={tone} icon={icon}>
          {name}
        </Pill>
        {state === 'published' && action.deadline ? (
          <DeadlinePill action={action} />
        ) : (
          <SecondaryText variant="bodySmall">
            {formatDate(action.publishedAt ?? action.createdAt)}
          </SecondaryText>
        )}
      </SplitRow>
      <Text variant="titleLarge">{action.title}</Text>
      <SplitRow>
        <View style={styles.details}>
          <SecondaryText variant="bodySmall">
            {describeMethods(action)}
          </SecondaryText>
          {action.publishedAt && <ActionCount action={action} />}
        </View>
        {mainCommand && (
          <View style={styles.commands}>
            <Button
              variant="tonal"
              onPress={mainCommand.onPress}
              style={styles.mainButton}>
              {mainCommand.title}
            </Button>
            <OverflowMenu title={action.title} items={otherCommands} />
          </View>
        )}
      </SplitRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexBasis: 112 },
  mainButton: { minWidth: 88 },
  commands: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
});

export default memo(EditorActionCard);

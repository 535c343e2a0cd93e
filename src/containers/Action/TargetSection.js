import { useState } from 'react';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { canUseChannel, CONTACT_CHANNELS } from '../../utils/targets';
import OfficeHoursNotice from './OfficeHoursNotice';
import TargetNotices from './TargetNotices';
import TargetRow from './TargetRow';

const COLLAPSED_ROW_COUNT = 4;

const TargetSection = ({ participation }) => {
  const { action, targets, state, now } = participation;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTargets = isExpanded
    ? targets
    : targets.slice(0, COLLAPSED_ROW_COUNT);
  const isSpecific = action.targetMode === 'specific';
  const isUsable = channel =>
    targets.some(official => canUseChannel(action, official, channel));
  const canCall = state === 'published' && isUsable('call');

  return (
    <Section title={isSpecific ? 'Who to contact' : 'Your officials'}>
      {targets.length > 0 && (
        <Card hasRows>
          {visibleTargets.map(official => (
            <TargetRow
              key={official.id}
              official={official}
              participation={participation}
            />
          ))}
          {visibleTargets.length < targets.length && (
            <Button variant="text" onPress={() => setIsExpanded(true)}>
              {`Show all ${targets.length}`}
            </Button>
          )}
        </Card>
      )}
      <TargetNotices participation={participation} />
      {targets.length > 0 && !CONTACT_CHANNELS.some(isUsable) && (
        <Notice message="These officials can't be reached in the ways this action offers." />
      )}
      {canCall && <OfficeHoursNotice action={action} now={now} />}
    </Section>
  );
};

export default TargetSection;

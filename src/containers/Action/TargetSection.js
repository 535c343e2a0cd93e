import { useState } from 'react';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import { canUseChannel } from '../../utils/targets';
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
  const canCall =
    state === 'published' &&
    targets.some(official => canUseChannel(action, official, 'call'));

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
      {canCall && <OfficeHoursNotice action={action} now={now} />}
    </Section>
  );
};

export default TargetSection;

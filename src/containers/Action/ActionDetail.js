import { CONTACT_METHODS } from '@townbell/common/constants.js';

import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import ActionFooter from './ActionFooter';
import ActionMenu from './ActionMenu';
import ActionSummary from './ActionSummary';
import DonationSection from './DonationSection';
import PetitionSection from './PetitionSection';
import RefusalNotices from './RefusalNotices';
import ScriptSection from './ScriptSection';
import TalkingPoints from './TalkingPoints';
import TargetSection from './TargetSection';
import { useParticipation } from './useParticipation';

const ActionDetail = ({ action }) => {
  const participation = useParticipation(action);
  const hasTargets = action.methods.some(method =>
    CONTACT_METHODS.includes(method),
  );

  return (
    <Screen
      actions={<ActionMenu action={action} />}
      footer={<ActionFooter participation={participation} />}>
      <ScrollContent>
        <ActionSummary action={action} state={participation.state} />
        <RefusalNotices actionId={action.id} />
        {hasTargets && <TargetSection participation={participation} />}
        <ScriptSection participation={participation} />
        {action.methods.includes('petition') && (
          <PetitionSection action={action} />
        )}
        <TalkingPoints points={action.talkingPoints} />
        {action.methods.includes('donate') && (
          <DonationSection participation={participation} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ActionDetail;

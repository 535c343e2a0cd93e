import MissingNameNotice from '../../components/MissingNameNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { listContactMethods } from '../../utils/targets';
import ActionFooter from './ActionFooter';
import ActionMenu from './ActionMenu';
import ActionSummary from './ActionSummary';
import ChannelButtonRow from './ChannelButtonRow';
import { listChannelOptions } from './channelOptions';
import DonationSection from './DonationSection';
import PetitionSection from './PetitionSection';
import RefusalNotices from './RefusalNotices';
import ScriptSection from './ScriptSection';
import TalkingPoints from './TalkingPoints';
import TargetSection from './TargetSection';
import { useParticipation } from './useParticipation';

// More would leave a small phone little room for the script.
const MAX_FOOTER_BUTTON_COUNT = 4;

const ActionDetail = ({ action }) => {
  const participation = useParticipation(action);
  const options = listChannelOptions(participation);
  const footerOptions = options.slice(0, MAX_FOOTER_BUTTON_COUNT);
  const extraOptions = options.slice(MAX_FOOTER_BUTTON_COUNT);
  const hasTargets = listContactMethods(action.methods).length > 0;

  return (
    <Screen
      actions={<ActionMenu action={action} />}
      footer={
        options.length > 0 && (
          <ActionFooter options={footerOptions} participation={participation} />
        )
      }>
      <ScrollContent>
        <ActionSummary action={action} state={participation.state} />
        <RefusalNotices actionId={action.id} />
        <MissingNameNotice />
        {hasTargets && <TargetSection participation={participation} />}
        <ScriptSection participation={participation} />
        {action.methods.includes('petition') && (
          <PetitionSection action={action} />
        )}
        <TalkingPoints points={action.talkingPoints} />
        {extraOptions.length > 0 && (
          <Section title="More ways to help">
            <ChannelButtonRow
              options={extraOptions}
              participation={participation}
            />
          </Section>
        )}
        {action.methods.includes('donate') && (
          <DonationSection participation={participation} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ActionDetail;

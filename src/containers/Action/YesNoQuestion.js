import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SecondaryText from '../../components/SecondaryText';
import Sheet from '../../components/Sheet';
import NextOfficialSwitch from './NextOfficialSwitch';
import { describeContact, useContactAnswer } from './useContactAnswer';

const QUESTIONS = {
  tweet: 'Did you post it?',
  email: 'Did you send it?',
  donate: 'Did you donate?',
};

const YesNoQuestion = ({ contact, hasLaunchFailed }) => {
  const { shouldContinue, setShouldContinue, submitAnswer, dismissQuestion } =
    useContactAnswer();
  return (
    <Sheet title={QUESTIONS[contact.method]}>
      <SecondaryText>{describeContact(contact)}</SecondaryText>
      {hasLaunchFailed && (
        <Notice
          tone="error"
          message="We couldn't open X or a browser on this phone."
        />
      )}
      <Button icon="check" onPress={() => submitAnswer()}>
        Yes
      </Button>
      <Button variant="tonal" onPress={dismissQuestion}>
        No
      </Button>
      <NextOfficialSwitch
        contact={contact}
        value={shouldContinue}
        onValueChange={setShouldContinue}
      />
    </Sheet>
  );
};

export default YesNoQuestion;

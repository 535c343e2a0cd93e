import { getActionState } from '@townbell/common/actionState.js';
import { formatQuantity } from '@townbell/common/text.js';
import { useKeyboardState } from 'react-native-keyboard-controller';

import Button from '../../components/Button';
import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import VisibilityPicker from '../../components/VisibilityPicker';
import { useConfirmation } from '../../store/confirmation';
import { useCurrentTime } from '../../store/currentTime';
import BodyField from './BodyField';
import RecipientsField from './RecipientsField';
import SignOff from './SignOff';
import { useLetterForm } from './useLetterForm';

const RESTORE_QUESTION = {
  title: 'Start over?',
  message: 'Your edits will be replaced with the original letter.',
  confirmLabel: 'Start over',
  isDestructive: true,
};

// The invalid field can be scrolled out of view when Send is pressed.
const FIELD_REMINDERS = {
  officialIds: 'Not sent. Check the recipients above.',
  subject: 'Not sent. Check the subject above.',
  body: 'Not sent. See the note above your letter.',
};

const LetterForm = ({ title, ...options }) => {
  const { action, method, targets } = options;
  const { form, values, recipients, hasCandidates, isEdited, restoreOriginal } =
    useLetterForm(options);
  const { control } = form;
  const requestConfirmation = useConfirmation();
  const isClosed = getActionState(action, useCurrentTime()) !== 'published';
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  const invalidField = Object.keys(FIELD_REMINDERS).find(
    name => form.formState.errors[name],
  );

  const confirmRestore = async () => {
    if (await requestConfirmation(RESTORE_QUESTION)) {
      restoreOriginal();
    }
  };

  const footer = (
    <>
      {isClosed ? (
        <Notice icon="lock-outline" message="This action has closed." />
      ) : (
        <FormError control={control} />
      )}
      {invalidField && (
        <Notice
          tone="urgent"
          icon="arrow-up"
          message={FIELD_REMINDERS[invalidField]}
        />
      )}
      {!isKeyboardVisible && (
        <VisibilityPicker
          isInFooter
          value={values.visibility}
          onChange={visibility => form.setValue('visibility', visibility)}
        />
      )}
      <SubmitButton
        form={form}
        icon="send"
        disabled={isClosed || !hasCandidates}>
        {recipients.length > 0
          ? `Send to ${formatQuantity(recipients.length, 'official')}`
          : 'Send'}
      </SubmitButton>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        <RecipientsField
          control={control}
          action={action}
          method={method}
          targets={targets}
          recipients={recipients}
        />
        <TextField
          control={control}
          name="subject"
          label={method === 'email' ? 'Subject' : 'Subject (optional)'}
        />
        <BodyField
          control={control}
          officials={recipients.length > 0 ? recipients : [targets[0]]}
          subject={values.subject}
        />
        <SignOff method={method} />
        {isEdited && (
          <Button variant="text" icon="restore" onPress={confirmRestore}>
            Start over
          </Button>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default LetterForm;

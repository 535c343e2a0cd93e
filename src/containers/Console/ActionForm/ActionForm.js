import { METHODS } from '@townbell/common/constants.js';
import { MAX_ACTION_LENGTHS } from '@townbell/common/schemas/actions.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import Button from '../../../components/Button';
import ChipsField from '../../../components/forms/ChipsField';
import DateTimeField from '../../../components/forms/DateTimeField';
import TextField from '../../../components/forms/TextField';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { METHOD_LABELS } from '../../../utils/labels';
import { listContactMethods } from '../../../utils/targets';
import ActionPreview from './ActionPreview';
import DonationField from './DonationField';
import { FIELD_LABELS } from './fieldLabels';
import FormFooter from './FormFooter';
import MessageFields from './MessageFields';
import PetitionFields from './PetitionFields';
import ReachSummary from './ReachSummary';
import TargetFields from './TargetFields';
import { useActionForm } from './useActionForm';

const METHOD_OPTIONS = METHODS.map(method => ({
  value: method,
  label: METHOD_LABELS[method].name,
  icon: METHOD_LABELS[method].icon,
}));

const ActionForm = ({ action }) => {
  const form = useActionForm(action);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { control } = form;
  const { publisherId } = action;
  const methods = useWatch({ control, name: 'methods' });
  const contactMethods = listContactMethods(methods);
  const isDraft = action.state === 'draft';

  return (
    <Screen
      title={action.id ? 'Edit action' : 'New action'}
      footer={<FormFooter form={form} isDraft={isDraft} />}>
      <ScrollContent>
        {!isDraft && (
          <Notice
            tone="info"
            message="This action is published. Changes show at once, with no new notification."
          />
        )}
        <TextField
          multiline
          minHeight={56}
          submitBehavior="blurAndSubmit"
          control={control}
          name="title"
          label={FIELD_LABELS.title}
          hint="Followers read this in the notification."
        />
        <TextField
          multiline
          control={control}
          name="body"
          label={FIELD_LABELS.body}
        />
        <TextField
          multiline
          minHeight={96}
          control={control}
          name="talkingPoints"
          label={FIELD_LABELS.talkingPoints}
          hint={`Optional. One per line, each up to ${MAX_ACTION_LENGTHS.talkingPoint} characters.`}
        />
        <ChipsField
          control={control}
          name="methods"
          label={FIELD_LABELS.methods}
          hint={
            isDraft
              ? null
              : 'Ways to act and who people contact are fixed once published.'
          }
          options={METHOD_OPTIONS}
          disabled={!isDraft}
        />
        {contactMethods.length > 0 && (
          <>
            <TargetFields
              control={control}
              knownOfficials={action.targetOfficials}
              disabled={!isDraft}
            />
            <ReachSummary
              control={control}
              publisherId={publisherId}
              methods={contactMethods}
            />
            <MessageFields
              control={control}
              publisherId={publisherId}
              methods={contactMethods}
            />
            <Button
              variant="tonal"
              icon="eye-outline"
              onPress={() => setIsPreviewOpen(true)}>
              Preview for a ZIP code
            </Button>
          </>
        )}
        {methods.includes('petition') && (
          <PetitionFields control={control} isSigned={action.signerCount > 0} />
        )}
        {methods.includes('donate') && (
          <DonationField control={control} publisherId={publisherId} />
        )}
        <DateTimeField
          isOptional
          control={control}
          name="deadline"
          label={FIELD_LABELS.deadline}
          hint="Optional, in your time zone. The action closes then."
        />
      </ScrollContent>
      {isPreviewOpen && (
        <ActionPreview
          action={form.getValues()}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Screen>
  );
};

export default ActionForm;

import { formatOfficialName } from '@townbell/common/officials.js';
import { useController } from 'react-hook-form';
import { Text } from 'react-native-paper';

import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import SwitchRow from '../../components/SwitchRow';
import { useConfirmation } from '../../store/confirmation';
import { useSaveOfficial } from '../../store/directory';
import { useToast } from '../../store/toast';
import { closeScreenIfFocused } from '../../utils/navigation';
import ContactFields from './ContactFields';
import OfficeFields from './OfficeFields';
import {
  buildFormValues,
  formSchema,
  pickOfficialChanges,
} from './officialFormValues';
import SeatFields from './SeatFields';

function buildDeactivationQuestion(official) {
  return {
    title: `Deactivate ${formatOfficialName(official)}?`,
    message:
      'Nobody will be able to contact them through Townbell, and their seat will show as vacant.',
    confirmLabel: 'Deactivate',
    isDestructive: true,
  };
}

const Heading = props => (
  <Text role="heading" variant="titleLarge" {...props} />
);

const ActiveField = ({ control }) => {
  const { field } = useController({ control, name: 'active' });
  return (
    <Card hasRows>
      <SwitchRow
        title="Active"
        description="Turn off when they leave office."
        value={field.value}
        onValueChange={field.onChange}
      />
    </Card>
  );
};

const EditOfficial = ({ navigation, route }) => {
  const { official } = route.params;
  const officialMutation = useSaveOfficial(official?.id);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: buildFormValues(official),
    async onSubmit(fields) {
      const isDeactivation = official?.active && !fields.active;
      if (
        isDeactivation &&
        !(await requestConfirmation(buildDeactivationQuestion(official)))
      ) {
        return;
      }
      const savedOfficial = await officialMutation.mutateAsync(
        official ? pickOfficialChanges(official, fields) : fields,
      );
      closeScreenIfFocused(navigation);
      showToast({ message: `Saved ${formatOfficialName(savedOfficial)}` });
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const { errors } = form.formState;
  // A picker cannot take focus, so its error may be off screen.
  const footerError = errors.root ?? errors.state ?? errors.district;

  const footer = (
    <>
      {footerError && <Notice tone="error" message={footerError.message} />}
      <SubmitButton form={form}>Save</SubmitButton>
    </>
  );

  return (
    <Screen
      title={official ? 'Edit official' : 'Add an official'}
      footer={footer}>
      <ScrollContent>
        {official && <ActiveField control={control} />}
        <TextField
          control={control}
          name="name"
          label="Full name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="lastName"
          label="Last name"
          hint="Follows the title in scripts and letters."
          autoCapitalize="words"
        />
        <SeatFields form={form} />
        <TextField
          control={control}
          name="party"
          label="Party"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="bioguideId"
          label="Bioguide ID (optional)"
          hint="Lets an import recognize this member."
          autoCapitalize="characters"
        />
        <Heading>Contacts</Heading>
        <SecondaryText>
          All are optional. Imports keep the contacts and offices that you
          change here.
        </SecondaryText>
        <ContactFields control={control} />
        <Heading>District offices</Heading>
        <OfficeFields control={control} />
      </ScrollContent>
    </Screen>
  );
};

export default EditOfficial;

import { declineSchema } from '@townbell/common/schemas/publishers.js';
import { Text } from 'react-native-paper';

import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useToast } from '../../store/toast';
import { useDeclineApplication } from '../../store/verification';
import { popToIfFocused } from '../../utils/navigation';

const DeclineApplication = ({ navigation, route }) => {
  const { publisherId, publisherName } = route.params;
  const showToast = useToast();
  const declineMutation = useDeclineApplication(publisherId);
  const form = useSchemaForm({
    schema: declineSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await declineMutation.mutateAsync(reason);
      showToast({ message: 'Application declined' });
      popToIfFocused(navigation, 'AdminVerification');
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      title="Decline application"
      footer={
        <SubmitButton form={form} variant="danger">
          Decline application
        </SubmitButton>
      }>
      <ScrollContent>
        <Text variant="bodyLarge">
          {publisherName} won't be verified. The applicant can apply again.
        </Text>
        <TextField
          multiline
          control={form.control}
          name="reason"
          label="Reason (optional)"
          hint="The applicant sees this. Say what would need to change."
        />
        <FormError control={form.control} />
      </ScrollContent>
    </Screen>
  );
};

export default DeclineApplication;

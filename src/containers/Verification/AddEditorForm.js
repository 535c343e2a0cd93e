import { newEditorSchema } from '@townbell/common/schemas/publishers.js';

import Button from '../../components/Button';
import FormError from '../../components/forms/FormError';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useIsOffline } from '../../store/reachability';
import { useToast } from '../../store/toast';
import { useAddEditor } from '../../store/verification';

const AddEditorForm = ({ publisherId }) => {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const addMutation = useAddEditor(publisherId);
  const form = useSchemaForm({
    schema: newEditorSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await addMutation.mutateAsync(email);
      form.resetField('email');
      showToast({ message: 'Editor added' });
    },
  });

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="New editor's email address"
        hint="The address that they sign in with."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <FormError control={form.control} />
      <Button
        variant="tonal"
        icon="account-plus-outline"
        disabled={isOffline}
        isLoading={form.formState.isSubmitting}
        onPress={form.submitForm}>
        Add editor
      </Button>
    </>
  );
};

export default AddEditorForm;

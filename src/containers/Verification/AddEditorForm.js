import { newEditorSchema } from '@townbell/common/schemas/publishers.js';

import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useToast } from '../../store/toast';
import { useAddEditor } from '../../store/verification';

const AddEditorForm = ({ publisherId }) => {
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
      <SubmitButton form={form} variant="tonal" icon="account-plus-outline">
        Add editor
      </SubmitButton>
    </>
  );
};

export default AddEditorForm;

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useCheckAction, useSaveAction } from '../../../store/editorActions';
import { useToast } from '../../../store/toast';
import { pickChangedFields } from '../../../utils/changes';
import {
  closeScreenIfFocused,
  navigateIfFocused,
} from '../../../utils/navigation';
import { actionFormSchema, convertToFormValues } from '../formSchemas';

/** `action` has no `id` until its first save. */
export function useActionForm(action) {
  const navigation = useNavigation();
  const showToast = useToast();
  const saveMutation = useSaveAction(action.publisherId);
  const checkMutation = useCheckAction();
  const lastSavedRef = useRef(action);

  async function saveContent(content) {
    const { id } = await saveMutation.mutateAsync({
      actionId: lastSavedRef.current.id,
      changes: pickChangedFields(content, lastSavedRef.current),
    });
    lastSavedRef.current = { ...content, id };
    return id;
  }

  const form = useSchemaForm({
    schema: actionFormSchema,
    defaultValues: convertToFormValues(action),
    async onSubmit(content) {
      await saveContent(content);
      showToast({
        message: action.state === 'draft' ? 'Draft saved' : 'Changes saved',
      });
      closeScreenIfFocused(navigation);
    },
  });
  useDiscardGuard(form);

  async function saveAndReview(content) {
    const submittedValues = { ...form.getValues() };
    const actionId = await saveContent(content);
    form.resetDefaultValues(submittedValues);
    await checkMutation.mutateAsync(actionId);
    navigateIfFocused(navigation, 'PublishConfirmation', { actionId });
  }

  return { ...form, submitForReview: () => form.submitFormTo(saveAndReview) };
}

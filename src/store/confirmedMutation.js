import { useConfirmation } from './confirmation';
import { useToast } from './toast';

/**
 * Returns `confirmAndMutate({ question?, variables, successMessage, onSuccess? })`.
 * It runs `mutation` unless the user declines `question`, and shows the result in
 * a toast. `onSuccess` receives the response if the caller is still mounted.
 */
export function useConfirmedMutation(mutation) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function confirmAndMutate({
    question,
    variables,
    successMessage,
    onSuccess,
  }) {
    if (question && !(await requestConfirmation(question))) {
      return;
    }
    try {
      await mutation.mutateAsync(variables, { onSuccess });
      showToast({ message: successMessage });
    } catch (error) {
      showToast({ message: error.message });
    }
  };
}

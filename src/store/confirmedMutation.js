import { useConfirmation } from './confirmation';
import { useToast } from './toast';

/**
 * Returns `confirmAndMutate({ question, variables, successMessage })`. It asks
 * `question`, runs `mutation` if confirmed, and shows the result in a toast.
 */
export function useConfirmedMutation(mutation) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function confirmAndMutate({
    question,
    variables,
    successMessage,
  }) {
    if (!(await requestConfirmation(question))) {
      return;
    }
    try {
      await mutation.mutateAsync(variables);
      showToast({ message: successMessage });
    } catch (error) {
      showToast({ message: error.message });
    }
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '../../store/confirmation';

/** Asks before leaving a screen whose `form` has unsaved changes. */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: "What you typed here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

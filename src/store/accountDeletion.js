import { useMutation } from '@tanstack/react-query';

import { useSessionActions } from './session';

export function useAccountDeletionMutation() {
  const { deleteAccount } = useSessionActions();
  return useMutation({ mutationFn: deleteAccount });
}

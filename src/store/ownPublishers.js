import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createApplication,
  deleteApplication,
  fetchOwnPublishers,
  patchPublisher,
} from '../api/publishers';
import { usePagedQuery } from './pagedQuery';

/** Lists the publishers that the user edits, then their applications. */
export function useOwnPublishers() {
  return usePagedQuery({
    queryKey: ['publishers', 'own'],
    fetchPage: fetchOwnPublishers,
  });
}

/** A mutation that resolves once the publisher queries on screen have reloaded. */
export function usePublisherMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ['publishers'] }),
  });
}

export function useCreateApplication() {
  return usePublisherMutation(createApplication);
}

export function useDeleteApplication() {
  return usePublisherMutation(deleteApplication);
}

export function useUpdatePublisher(publisherId) {
  return usePublisherMutation(changes => patchPublisher(publisherId, changes));
}

import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  checkAction,
  closeAction,
  createDraft,
  deleteDraft,
  duplicateAction,
  fetchAllActions,
  fetchReach,
  patchAction,
  publishAction,
} from '../api/editorActions';
import { updateCachedAction } from './actions';
import { usePagedQuery } from './pagedQuery';

const LIST_QUERY_KEY = ['actions', 'editor'];

/** Lists a publisher's actions in every state. */
export function useAllActions(publisherId) {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, publisherId],
    fetchPage: cursor => fetchAllActions(publisherId, cursor),
  });
}

export function useReach(publisherId, content) {
  return useQuery({
    queryKey: ['reach', publisherId, content],
    queryFn: () => fetchReach(publisherId, content),
    placeholderData: keepPreviousData,
  });
}

/** `mutationFn` resolves to the Action that it created or changed. */
function useActionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(action) {
      updateCachedAction(queryClient, action.id, () => action);
      queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    },
  });
}

/** Takes `{ actionId, changes }`, and creates a draft when there is no `actionId`. */
export function useSaveAction(publisherId) {
  return useActionMutation(({ actionId, changes }) =>
    actionId
      ? patchAction(actionId, changes)
      : createDraft(publisherId, changes),
  );
}

export function useCheckAction() {
  return useMutation({ mutationFn: checkAction });
}

export function usePublishAction() {
  return useActionMutation(publishAction);
}

export function useCloseAction() {
  return useActionMutation(closeAction);
}

export function useDuplicateAction() {
  return useActionMutation(duplicateAction);
}

export function useDeleteDraft() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteDraft,
    onSuccess: (response, actionId) =>
      updateCachedAction(queryClient, actionId, () => null),
  });
}

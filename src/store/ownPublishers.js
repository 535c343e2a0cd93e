import { useMutation, useQueryClient } from '@tanstack/react-query';
import { buildConsoleLink } from '@townbell/common/links.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { useAtom, useStore } from 'jotai';

import { fetchMe } from '../api/me';
import {
  createApplication,
  deleteApplication,
  fetchOwnPublishers,
  patchPublisher,
} from '../api/publishers';
import { usePagedQuery } from './pagedQuery';
import { createUserAtom, userAtom } from './session';

const CONSOLE_LINK_PREFIX = buildConsoleLink('');

const selectedPublisherIdAtom = createUserAtom('selectedPublisherId', null);

/** Lists the publishers that the user edits, then their applications. */
export function useOwnPublishers() {
  const store = useStore();
  return usePagedQuery({
    queryKey: ['publishers', 'own'],
    // The user's role changes with this list, so both are loaded together.
    async fetchPage() {
      const [page, user] = await Promise.all([fetchOwnPublishers(), fetchMe()]);
      store.set(userAtom, user);
      return page;
    },
  });
}

export function useOwnPublisher(publisherId) {
  return useOwnPublishers().data?.find(({ id }) => id === publisherId);
}

/** Returns `[publisherId, setPublisherId]` for the publisher that the console shows. */
export function useSelectedPublisherId() {
  return useAtom(selectedPublisherIdAtom);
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

/** Shows the decision on an application in an open console when its notice arrives. */
export function startDecisionNoticeListener({ queryClient, realtime }) {
  return [
    realtime.on(SERVER_EVENTS.pushNew, ({ data }) => {
      if (data.url.startsWith(CONSOLE_LINK_PREFIX)) {
        queryClient.invalidateQueries({ queryKey: ['publishers'] });
      }
    }),
  ];
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@townbell/common/constants.js';

import {
  fetchAudience,
  fetchFunnel,
  fetchNotifications,
  fetchUnreadCount,
  markNotificationsRead,
} from '../api/notifications';
import { CACHED } from './cache';
import { usePagedQuery } from './pagedQuery';

const FUNNEL_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const UNREAD_COUNT_KEY = ['notifications', 'unread'];

export function invalidateNotifications(queryClient) {
  queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'inbox'],
    fetchPage: fetchNotifications,
    ...CACHED,
  });
}

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadCount,
    ...CACHED,
  });
  return data?.unreadCount ?? 0;
}

/** Returns `markRead(through)`. The loaded rows keep their unread marks until the next fetch. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: through => markNotificationsRead(through),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  }).mutate;
}

export function usePushAudience(publisherId) {
  return useQuery({
    queryKey: ['push-audience', publisherId],
    queryFn: () => fetchAudience(publisherId),
    // Each publish changes the figures, so an earlier result would mislead.
    gcTime: 0,
  });
}

export function usePushFunnel(actionId) {
  return useQuery({
    queryKey: ['push-funnel', actionId],
    queryFn: () => fetchFunnel(actionId),
    refetchInterval: FUNNEL_REFRESH_INTERVAL_MS,
  });
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import {
  fetchBlockedPeople,
  fetchFriends,
  fetchIncomingRequests,
  fetchOutgoingRequests,
  fetchPeople,
} from '../api/friends';
import { usePagedQuery } from './pagedQuery';

export function usePeopleSearch(searchText) {
  return useQuery({
    queryKey: ['people', 'search', searchText],
    queryFn: () => fetchPeople(searchText),
    select: page => page.items,
    placeholderData: keepPreviousData,
  });
}

export function useIncomingRequests() {
  return usePagedQuery({
    queryKey: ['people', 'incoming'],
    fetchPage: fetchIncomingRequests,
  });
}

export function useOutgoingRequests() {
  return usePagedQuery({
    queryKey: ['people', 'outgoing'],
    fetchPage: fetchOutgoingRequests,
  });
}

export function useFriends() {
  return usePagedQuery({
    queryKey: ['people', 'friends'],
    fetchPage: fetchFriends,
  });
}

export function useBlockedPeople() {
  return usePagedQuery({
    queryKey: ['people', 'blocked'],
    fetchPage: fetchBlockedPeople,
  });
}

export function invalidatePeople(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ['people'] });
}

export function startFriendsListener({ queryClient, realtime }) {
  return [
    realtime.on(SERVER_EVENTS.friendsChanged, () =>
      invalidatePeople(queryClient),
    ),
  ];
}

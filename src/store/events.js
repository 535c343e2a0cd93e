import { useQuery, useQueryClient } from '@tanstack/react-query';
import { buildEventLink } from '@townbell/common/links.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import {
  fetchEvent,
  fetchPublisherEvents,
  fetchUpcomingEvents,
} from '../api/events';
import { CACHED } from './cache';
import { usePagedQuery } from './pagedQuery';

const EVENT_LINK_PREFIX = buildEventLink('');

function getDetailKey(eventId) {
  return ['events', 'detail', eventId];
}

/** `filter` is `{ state, from }`; either may be null. */
export function useUpcomingEvents(filter) {
  return usePagedQuery({
    ...(filter.from ? {} : CACHED),
    queryKey: ['events', 'list', 'upcoming', filter],
    fetchPage: cursor => fetchUpcomingEvents(filter, cursor),
  });
}

export function usePublisherEvents(publisherId) {
  return usePagedQuery({
    queryKey: ['events', 'list', 'publisher', publisherId],
    fetchPage: cursor => fetchPublisherEvents(publisherId, cursor),
  });
}

function findListedEvent(queryClient, eventId) {
  return queryClient
    .getQueriesData({ queryKey: ['events', 'list'], type: 'active' })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(event => event.id === eventId);
}

/** Starts from the list's copy of the event, so that it also opens offline. */
export function useEvent(eventId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(eventId),
    queryFn: () => fetchEvent(eventId),
    initialData: () => findListedEvent(queryClient, eventId),
    staleTime: 0,
  });
}

export function setEventData(queryClient, event) {
  queryClient.setQueryData(getDetailKey(event.id), event);
}

export function invalidateEventLists(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ['events', 'list'] });
}

export function invalidateEvents(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ['events'] });
}

/** Shows a promotion, a change or a cancellation on open screens when its notice arrives. */
export function startEventNoticeListener({ queryClient, realtime }) {
  return [
    realtime.on(SERVER_EVENTS.pushNew, ({ data }) => {
      if (data.url.startsWith(EVENT_LINK_PREFIX)) {
        invalidateEvents(queryClient);
      }
    }),
  ];
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  fetchOpenActions,
  fetchPublisher,
  fetchSuggestedPublishers,
  searchPublishers,
} from '../api/publishers';
import { usePagedQuery } from './pagedQuery';

/** Lists every verified publisher when `searchText` is empty. */
export function usePublisherSearch(searchText) {
  return usePagedQuery({
    queryKey: ['publishers', 'search', searchText],
    fetchPage: cursor => searchPublishers(searchText, cursor),
    placeholderData: keepPreviousData,
  });
}

export function useSuggestedPublishers() {
  return usePagedQuery({
    queryKey: ['publishers', 'suggested'],
    fetchPage: fetchSuggestedPublishers,
  });
}

export function usePublisher(publisherId) {
  return useQuery({
    queryKey: ['publishers', 'detail', publisherId],
    queryFn: () => fetchPublisher(publisherId),
  });
}

export function useOpenActions(publisherId) {
  return usePagedQuery({
    queryKey: ['actions', 'publisher', publisherId],
    fetchPage: cursor => fetchOpenActions(publisherId, cursor),
  });
}

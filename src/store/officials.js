import {
  QueryObserver,
  keepPreviousData,
  useQuery,
} from '@tanstack/react-query';
import { atom } from 'jotai';

import {
  fetchDelegation,
  fetchDistricts,
  fetchMyOfficials,
  fetchOfficial,
  searchOfficials,
} from '../api/officials';
import { CACHED } from './cache';
import { usePagedQuery } from './pagedQuery';
import { userAtom } from './session';

const MY_OFFICIALS_QUERY = {
  queryKey: ['officials', 'mine'],
  queryFn: fetchMyOfficials,
  ...CACHED,
};

const seatKeyAtom = atom(get => {
  const user = get(userAtom);
  return user && `${user.state}-${user.district}`;
});

/** Keeps the user's officials on the phone, so that a call needs no network. */
export function startMyOfficialsSync({ store, queryClient }) {
  // A reset, not a refetch: the previous district's officials must not be called.
  function resetMyOfficials() {
    if (store.get(userAtom)) {
      queryClient.resetQueries({ queryKey: MY_OFFICIALS_QUERY.queryKey });
    }
  }

  return [
    // An observed query is fetched now and again on every resync.
    new QueryObserver(queryClient, MY_OFFICIALS_QUERY).subscribe(() => {}),
    store.sub(seatKeyAtom, resetMyOfficials),
  ];
}

export function prefetchMyOfficials(queryClient) {
  return queryClient.prefetchQuery(MY_OFFICIALS_QUERY);
}

/** Reads the user's Officials outside a render, such as after the profile prompt. */
export function getMyOfficials(queryClient) {
  return queryClient.getQueryData(MY_OFFICIALS_QUERY.queryKey)?.items ?? [];
}

/** `data` is `{ items, state, district, vacantSeats, asOf }`. */
export function useMyOfficials() {
  return useQuery(MY_OFFICIALS_QUERY);
}

export function useDelegation({ state, district }) {
  return useQuery({
    queryKey: ['officials', 'delegation', state, district],
    queryFn: () => fetchDelegation(state, district),
  });
}

export function useDistricts(zip) {
  return useQuery({
    queryKey: ['officials', 'districts', zip],
    queryFn: () => fetchDistricts(zip),
    enabled: zip !== null,
  });
}

export function useOfficialSearch(searchText) {
  return usePagedQuery({
    queryKey: ['officials', 'search', searchText],
    fetchPage: cursor => searchOfficials(searchText, cursor),
    placeholderData: keepPreviousData,
  });
}

export function useOfficial(officialId, options) {
  return useQuery({
    queryKey: ['officials', 'detail', officialId],
    queryFn: () => fetchOfficial(officialId),
    ...options,
  });
}

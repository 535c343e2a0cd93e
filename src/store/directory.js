import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  createOfficial,
  fetchDirectoryStatus,
  patchOfficial,
  searchDirectory,
} from '../api/directory';
import { usePagedQuery } from './pagedQuery';

export function useDirectoryStatus() {
  return useQuery({
    queryKey: ['officials', 'status'],
    queryFn: fetchDirectoryStatus,
  });
}

/** Searches active and inactive officials. */
export function useDirectorySearch(searchText) {
  return usePagedQuery({
    queryKey: ['officials', 'directory', searchText],
    fetchPage: cursor => searchDirectory(searchText, cursor),
    placeholderData: keepPreviousData,
  });
}

/** Edits the official, or adds one when `officialId` is undefined. */
export function useSaveOfficial(officialId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: fields =>
      officialId ? patchOfficial(officialId, fields) : createOfficial(fields),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['officials'] }),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@townbell/common/constants.js';
import { useAtomValue } from 'jotai';

import { fetchResults, fetchResultsCsv } from '../api/results';
import { appStateAtom } from './deviceState';
import { useIsOffline } from './reachability';
import { useDevice } from './runtimeContext';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Polls while on screen, since an outcome can change without any counter event. */
export function useResults(actionId, { isFocused }) {
  const isAppActive = useAtomValue(appStateAtom) === 'active';
  const isOffline = useIsOffline();
  const isLive = isFocused && isAppActive && !isOffline;
  return useQuery({
    queryKey: ['results', actionId],
    queryFn: () => fetchResults(actionId),
    refetchInterval: ({ state }) =>
      isLive && state.data ? POLL_INTERVAL_MS : false,
  });
}

export function useExportResults(actionId) {
  const { shareCsvFile } = useDevice();
  return useMutation({
    mutationFn: async () =>
      shareCsvFile({
        filename: 'townbell-results.csv',
        csv: await fetchResultsCsv(actionId),
      }),
  });
}

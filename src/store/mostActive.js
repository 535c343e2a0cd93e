import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@townbell/common/constants.js';
import { useEffect } from 'react';

import { fetchMostActive } from '../api/feeds';
import { CACHED } from './cache';
import { MOST_ACTIVE_QUERY_KEY } from './feedSync';

function selectActions({ items }) {
  return items.map(({ actionId, ...action }) => ({ id: actionId, ...action }));
}

/**
 * Queries the "Most active now" actions. Their totals are live; the ranking is
 * reloaded each minute, and at once when `hasActivity` contradicts an empty one.
 */
export function useMostActive({ hasActivity }) {
  const query = useQuery({
    ...CACHED,
    queryKey: MOST_ACTIVE_QUERY_KEY,
    queryFn: fetchMostActive,
    select: selectActions,
    refetchInterval: useIsFocused() ? MINUTE_MS : false,
  });

  const { data: actions, refetch } = query;
  const isOutdated = hasActivity && actions?.length === 0;
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, refetch]);
  return query;
}

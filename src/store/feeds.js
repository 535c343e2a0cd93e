import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { DEFAULT_PAGE_SIZE } from '@townbell/common/constants.js';
import { countNewItems } from '@townbell/common/feeds/feedState.js';
import { MAX_BATCH_ROW_COUNT } from '@townbell/common/feeds/feedWindow.js';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { CACHED } from './cache';
import { FEED_QUERY_KEYS, feedControllersAtom } from './feedSync';
import { useSubscription } from './subscriptions';

// At the top, one batch is enough: otherwise every phone would request a page
// after every frame of a surge.
function isWindowShort({ items, hasMore, pending }) {
  const minRowCount = pending ? DEFAULT_PAGE_SIZE : MAX_BATCH_ROW_COUNT;
  return hasMore && items.length < minRowCount;
}

/**
 * Loads "for-you", "friends" or "community" and keeps it live while its screen is
 * focused. The result is a paged query for QueryList, plus the scroll state.
 */
export function useFeed(feed) {
  const controller = useAtomValue(feedControllersAtom)[feed];
  useSubscription({ feed: useIsFocused() ? feed : null });

  const {
    data: state,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...CACHED,
    queryKey: FEED_QUERY_KEYS[feed],
    queryFn: controller.fetchFreshState,
    // Sharing compares by index, so one new row would copy, and redraw, all the others.
    structuralSharing: false,
  });
  const {
    mutate: fetchNextPage,
    isPending: isFetchingNextPage,
    isError: isFetchNextPageError,
  } = useMutation({ mutationFn: controller.loadNextPage, gcTime: 0 });

  const shouldFillWindow =
    state &&
    isWindowShort(state) &&
    !isFetchingNextPage &&
    !isFetchNextPageError;
  useEffect(() => {
    if (shouldFillWindow) {
      fetchNextPage();
    }
  }, [shouldFillWindow, fetchNextPage]);

  return {
    data: state?.items,
    error,
    isFetching,
    refetch,
    hasNextPage: state?.hasMore ?? false,
    fetchNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    isScrolled: Boolean(state?.pending),
    setScrolled: controller.setScrolled,
    newCount: state ? countNewItems(state) : 0,
    isNewCountExact: state?.pending?.isCountExact ?? true,
  };
}

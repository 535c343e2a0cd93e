import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { DEFAULT_PAGE_SIZE, SECOND_MS } from '@townbell/common/constants.js';
import { countNewItems } from '@townbell/common/feeds/feedState.js';
import { MAX_BATCH_ROW_COUNT } from '@townbell/common/feeds/feedWindow.js';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { feedControllersAtom, getFeedQuery } from './feedSync';
import { useSubscription } from './subscriptions';

// In a surge one removal shortens the window on every phone at once. The next
// frame refills it within this delay, so none of them requests a page.
const LIVE_FILL_DELAY_MS = 3 * SECOND_MS;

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
  } = useQuery(getFeedQuery(feed, controller));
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
  const hasLiveRows = state?.items.length > 0 && !state.pending;
  const fillDelayMs = hasLiveRows ? LIVE_FILL_DELAY_MS : 0;
  useEffect(() => {
    if (shouldFillWindow) {
      const fillTimer = setTimeout(fetchNextPage, fillDelayMs);
      return () => clearTimeout(fillTimer);
    }
  }, [shouldFillWindow, fillDelayMs, fetchNextPage]);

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

import { useInfiniteQuery } from '@tanstack/react-query';

function selectItems({ pages }) {
  return pages.flatMap(page => page.items);
}

/**
 * Queries a cursor-paged list. `fetchPage(cursor)` resolves to
 * `{ items, nextCursor }`; the result's `data` is the loaded items.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    ...options,
  });
}

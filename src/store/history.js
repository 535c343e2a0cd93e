import { fetchHistory } from '../api/history';
import { CACHED } from './cache';
import { usePagedQuery } from './pagedQuery';

const HISTORY_QUERY = {
  ...CACHED,
  queryKey: ['history'],
  fetchPage: fetchHistory,
};

function selectCounts({ pages }) {
  return pages[0].counts;
}

export function useHistory() {
  return usePagedQuery(HISTORY_QUERY);
}

/** Returns `{ method, outcome, count }` rows for the whole history. */
export function useHistoryCounts() {
  return usePagedQuery({ ...HISTORY_QUERY, select: selectCounts }).data ?? [];
}

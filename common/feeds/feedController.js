import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../constants.js';
import {
  applyChange,
  freezeFeed,
  MAX_FROZEN_ROW_COUNT,
  replacePendingWindow,
  unfreezeFeed,
} from './feedState.js';
import {
  appendPage,
  updateFrozenWindow,
  updateLiveWindow,
} from './feedWindow.js';
import { encodeFeedCursor, getSortKey } from './ordering.js';

const EMPTY_WINDOW = { items: [], hasMore: true };
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

function getEndCursor({ items }) {
  return items.length > 0
    ? encodeFeedCursor(getSortKey(items.at(-1)))
    : undefined;
}

/**
 * The client's half of the feed protocol: merges pages and live changes into the
 * state (see feedState.js) behind `getState` and `setState`.
 * `fetchPage({ cursor, limit })` resolves to `{ items, nextCursor }`.
 */
export function createFeedController({ fetchPage, getState, setState }) {
  const changeLogs = new Set();

  // A page can be older than the changes that arrive while it loads, so those
  // are logged and applied to it again.
  async function withChangeLog(load) {
    const changes = [];
    changeLogs.add(changes);
    try {
      return await load(changes);
    } finally {
      changeLogs.delete(changes);
    }
  }

  async function refetchWindow({ items }) {
    const [startTime] = getSortKey(items[0]);
    const startCursor = encodeFeedCursor([startTime, MAX_UUID]);
    let feedWindow = EMPTY_WINDOW;
    while (feedWindow.hasMore && feedWindow.items.length < items.length) {
      const page = await fetchPage({
        cursor: getEndCursor(feedWindow) ?? startCursor,
        limit: Math.min(MAX_PAGE_SIZE, items.length - feedWindow.items.length),
      });
      feedWindow = appendPage(feedWindow, page);
    }
    return feedWindow;
  }

  async function fetchFreshState(changes) {
    const firstPage = await fetchPage({ limit: DEFAULT_PAGE_SIZE });
    let refetched = null;
    // Repeats if the reader returned to the top and scrolled again meanwhile.
    while (
      getState()?.pending &&
      getState().pending.newestSeenItem !== refetched?.newestSeenItem
    ) {
      const { newestSeenItem } = getState().pending;
      refetched = { newestSeenItem, window: await refetchWindow(getState()) };
    }

    const liveWindow = changes.reduce(
      updateLiveWindow,
      appendPage(EMPTY_WINDOW, firstPage),
    );
    const pending = getState()?.pending;
    const frozenWindow =
      pending && changes.reduce(updateFrozenWindow, refetched.window);
    return pending && frozenWindow.items.length > 0
      ? { ...frozenWindow, pending: replacePendingWindow(pending, liveWindow) }
      : { ...liveWindow, pending: null };
  }

  async function appendNextPage(changes) {
    const cursor = getEndCursor(getState());
    const page = await fetchPage({ cursor, limit: DEFAULT_PAGE_SIZE });
    const state = getState();
    if (!state?.hasMore) {
      return;
    }
    // The window's end moved, so this page would leave a gap. Only a frozen window
    // retries: in a surge every frame moves a live one, and retries would never end.
    if (getEndCursor(state) !== cursor) {
      if (state.pending) {
        await withChangeLog(appendNextPage);
      }
      return;
    }
    const { items, hasMore } = changes.reduce(
      state.pending ? updateFrozenWindow : updateLiveWindow,
      appendPage(state, page),
    );
    setState({ ...state, items: items.slice(-MAX_FROZEN_ROW_COUNT), hasMore });
  }

  function updateState(update) {
    const state = getState();
    const nextState = state && update(state);
    if (nextState !== state) {
      setState(nextState);
    }
  }

  return {
    /** Resolves to the state after a reload; the caller stores it at once. */
    fetchFreshState: () => withChangeLog(fetchFreshState),
    loadNextPage: () => withChangeLog(appendNextPage),
    receiveChange(change) {
      changeLogs.forEach(changes => changes.push(change));
      updateState(state => applyChange(state, change));
    },
    setScrolled: isScrolled =>
      updateState(isScrolled ? freezeFeed : unfreezeFeed),
  };
}

import { dehydrate, hydrate } from '@tanstack/react-query';
import { DAY_MS } from '@townbell/common/constants.js';
import {
  isFeedState,
  keepNewestPage,
} from '@townbell/common/feeds/feedState.js';

import { appStateAtom } from './deviceState';
import { createUserAtom } from './session';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;
const SAVE_DELAY_MS = 500;

/** Spread into a query's options to keep its data on the phone for offline use. */
export const CACHED = { gcTime: Infinity, meta: { isCached: true } };

const cacheAtom = createUserAtom('cache', {});

function shouldDehydrateQuery({ meta, state }) {
  return meta?.isCached && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;
}

function keepFirstPage(data) {
  // A removed action is cached as null.
  if (data === null) {
    return null;
  }
  if (isFeedState(data)) {
    return keepNewestPage(data);
  }
  return data.pages
    ? {
        ...data,
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      }
    : data;
}

/** Restores the user's cached queries before the first render, then saves changes. */
export function startQueryCache({ store, queryClient }) {
  let saveTimer = null;

  function cancelSave() {
    clearTimeout(saveTimer);
    saveTimer = null;
  }

  function saveCache() {
    cancelSave();
    store.set(
      cacheAtom,
      dehydrate(queryClient, {
        shouldDehydrateQuery,
        serializeData: keepFirstPage,
      }),
    );
  }

  function scheduleSave({ type, query }) {
    if (query.meta?.isCached && (type === 'updated' || type === 'removed')) {
      saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  }

  hydrate(queryClient, store.get(cacheAtom), {
    defaultOptions: { queries: CACHED },
  });
  return [
    queryClient.getQueryCache().subscribe(scheduleSave),
    // The system can kill the app once it has left the foreground.
    store.sub(appStateAtom, saveCache),
    cancelSave,
    () => queryClient.clear(),
  ];
}

import { atom, useAtomValue, useStore } from 'jotai';

import { fetchMe } from '../api/me';
import { getRetryDelay } from '../utils/backoff';
import { appStateAtom, hasNetworkAtom } from './deviceState';
import { requestResync } from './resync';
import { userAtom } from './session';

const isServerReachableAtom = atom(true);
const isCheckingAtom = atom(false);
const checkRequestCountAtom = atom(0);

export const isOfflineAtom = atom(
  get => !get(hasNetworkAtom) || !get(isServerReachableAtom),
);

export function useIsOffline() {
  return useAtomValue(isOfflineAtom);
}

export function requestServerCheck(store) {
  store.set(checkRequestCountAtom, count => count + 1);
}

/** `canRetry` is false without a network, where a check could not succeed. */
export function useServerCheck() {
  const store = useStore();
  return {
    canRetry: useAtomValue(hasNetworkAtom),
    isChecking: useAtomValue(isCheckingAtom),
    retryCheck: () => requestServerCheck(store),
  };
}

/**
 * Decides whether the server is reachable by reloading the user, so that one
 * failing endpoint does not put the whole app offline. The same request keeps
 * the profile current and detects a revoked token.
 */
export function startReachabilityMonitor(runtime) {
  const { store } = runtime;
  let failureCount = 0;
  let isStopped = false;
  let retryTimer;

  async function probeServer() {
    try {
      store.set(userAtom, await fetchMe());
      return true;
    } catch (error) {
      return !error.isServerFailure;
    }
  }

  function recordResult(isReachable) {
    store.set(isServerReachableAtom, isReachable);
    if (!isReachable) {
      retryTimer = setTimeout(checkServer, getRetryDelay(failureCount));
      failureCount += 1;
    } else if (failureCount > 0) {
      failureCount = 0;
      requestResync(runtime);
    }
  }

  async function checkServer() {
    if (store.get(isCheckingAtom) || store.get(appStateAtom) === 'background') {
      return;
    }
    clearTimeout(retryTimer);
    store.set(isCheckingAtom, true);
    const isReachable = await probeServer();
    if (!isStopped) {
      store.set(isCheckingAtom, false);
      recordResult(isReachable);
    }
  }

  function stopMonitor() {
    isStopped = true;
    clearTimeout(retryTimer);
    store.set(isCheckingAtom, false);
    store.set(isServerReachableAtom, true);
  }

  return [
    store.sub(checkRequestCountAtom, checkServer),
    store.sub(hasNetworkAtom, checkServer),
    store.sub(appStateAtom, checkServer),
    stopMonitor,
  ];
}

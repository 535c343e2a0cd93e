import { atom, useAtomValue } from 'jotai';

import { appStateAtom, hasNetworkAtom } from './deviceState';
import { isOfflineAtom, requestServerCheck } from './reachability';
import { requestResync } from './resync';
import { tokenAtom } from './session';

/** True while a foreground service keeps the socket open in the background. */
export const isSocketHeldAtom = atom(false);

const isSocketConnectedAtom = atom(false);

const shouldConnectAtom = atom(
  get =>
    get(hasNetworkAtom) &&
    (get(appStateAtom) !== 'background' || get(isSocketHeldAtom)),
);

const connectionStatusAtom = atom(get => {
  if (get(isOfflineAtom)) {
    return 'offline';
  }
  return get(isSocketConnectedAtom) ? 'live' : 'reconnecting';
});

/** Returns "live", "reconnecting" or "offline". */
export function useConnectionStatus() {
  return useAtomValue(connectionStatusAtom);
}

/** Keeps one socket open while the network and the app state allow it. */
export function startSocketManager(runtime) {
  const { store, realtime } = runtime;

  function updateConnection() {
    if (store.get(shouldConnectAtom)) {
      realtime.connect({ token: store.get(tokenAtom) });
    } else {
      realtime.disconnect();
    }
  }

  function setConnected(isConnected) {
    store.set(isSocketConnectedAtom, isConnected);
    requestServerCheck(store);
  }

  function handleConnect() {
    setConnected(true);
    requestResync(runtime);
  }

  function closeSocket() {
    realtime.disconnect();
    store.set(isSocketConnectedAtom, false);
  }

  const stopFunctions = [
    realtime.on('connect', handleConnect),
    realtime.on('connect_error', () => setConnected(false)),
    realtime.on('disconnect', () => setConnected(false)),
    store.sub(shouldConnectAtom, updateConnection),
    closeSocket,
  ];
  updateConnection();
  return stopFunctions;
}

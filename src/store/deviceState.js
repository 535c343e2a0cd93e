import { atom } from 'jotai';

/** "active", "inactive" or "background". */
export const appStateAtom = atom('active');

export const hasNetworkAtom = atom(true);

export function startDeviceStateTracking({ store, device }) {
  store.set(appStateAtom, device.getAppState());
  return [
    device.subscribeToAppState(appState => store.set(appStateAtom, appState)),
    device.subscribeToNetwork(hasNetwork =>
      store.set(hasNetworkAtom, hasNetwork),
    ),
  ];
}

/** Calls `listener` now if the app is on screen, and each time it returns there. */
export function subscribeToActivation(store, listener) {
  function callIfActive() {
    if (store.get(appStateAtom) === 'active') {
      listener();
    }
  }
  callIfActive();
  return store.sub(appStateAtom, callIfActive);
}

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

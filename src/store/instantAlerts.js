import { atom, useAtom } from 'jotai';

import { appStateAtom, subscribeToActivation } from './deviceState';
import {
  hasPermissionAtom,
  isInstantAlertsEnabledAtom,
} from './notificationPermission';
import { useDevice } from './runtimeContext';
import { isSocketHeldAtom } from './socketManager';

const shouldRunServiceAtom = atom(
  get => get(isInstantAlertsEnabledAtom) && get(hasPermissionAtom) === true,
);

/** Runs Android's foreground service while instant alerts are on and can be shown. */
export function startInstantAlertsManager({ store, device }) {
  function stopService() {
    if (store.get(isSocketHeldAtom)) {
      store.set(isSocketHeldAtom, false);
      device.notifications.stopInstantAlerts();
    }
  }

  // The service never restarts itself, and Android starts it only for a visible app.
  function updateService() {
    if (!store.get(shouldRunServiceAtom)) {
      stopService();
    } else if (store.get(appStateAtom) === 'active') {
      store.set(isSocketHeldAtom, true);
      device.notifications.startInstantAlerts();
    }
  }

  return [
    store.sub(shouldRunServiceAtom, updateService),
    subscribeToActivation(store, updateService),
    stopService,
  ];
}

export function useInstantAlerts() {
  const { notifications } = useDevice();
  const [isEnabled, setIsEnabled] = useAtom(isInstantAlertsEnabledAtom);
  return {
    isSupported: notifications.supportsInstantAlerts(),
    isEnabled,
    setIsEnabled,
  };
}

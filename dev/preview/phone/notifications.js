import { INBOX_LINK } from '@townbell/common/links.js';
import { atom } from 'jotai';
import { atomWithStorage } from 'jotai/utils';

import { externalAppAtom, phoneId, systemStore } from './systemState';

const CALL_SCRIPT_ID = 'call-script';

/** "undetermined", "granted" or "denied". */
export const permissionAtom = atomWithStorage(
  `phone-${phoneId}:notificationPermission`,
  'undetermined',
  undefined,
  { getOnInit: true },
);

/** `{ resolve }` while the permission prompt is open, or null. */
export const permissionPromptAtom = atom(null);

export const shownNotificationsAtom = atom([]);

const lastPressAtom = atom(null);

const isGranted = () => systemStore.get(permissionAtom) === 'granted';

export async function removeNotification(id) {
  systemStore.set(shownNotificationsAtom, shown =>
    shown.filter(notification => notification.id !== id),
  );
}

async function addNotification(notification) {
  if (isGranted()) {
    removeNotification(notification.id);
    systemStore.set(shownNotificationsAtom, shown => [notification, ...shown]);
  }
}

export function pressNotification({ id, data }) {
  removeNotification(id);
  systemStore.set(externalAppAtom, null);
  systemStore.set(lastPressAtom, { ...data, pressId: crypto.randomUUID() });
}

async function requestPermission() {
  if (systemStore.get(permissionAtom) === 'undetermined') {
    const permission = await new Promise(resolve =>
      systemStore.set(permissionPromptAtom, { resolve }),
    );
    systemStore.set(permissionPromptAtom, null);
    systemStore.set(permissionAtom, permission);
  }
  return isGranted();
}

/** A page cannot wait until morning, so a reminder shows at once with its time. */
function scheduleReminder({ url, time, ...content }) {
  return addNotification({
    ...content,
    note: `Scheduled for ${time.toLocaleString()}`,
    data: { url },
  });
}

/** Stands in for an Android phone's notifications; NotificationShade draws them. */
export const previewNotifications = {
  hasPermission: async () => isGranted(),
  requestPermission,
  openSettings: async () =>
    systemStore.set(externalAppAtom, { name: 'Settings', text: 'Townbell' }),
  showPush: push => addNotification({ id: push.data.notificationId, ...push }),
  showBacklog: summary =>
    addNotification({ id: 'backlog', ...summary, data: { url: INBOX_LINK } }),
  showCallScript: script => addNotification({ ...script, id: CALL_SCRIPT_ID }),
  hideCallScript: () => removeNotification(CALL_SCRIPT_ID),
  scheduleReminder,
  cancelReminder: removeNotification,
  clearNotifications: async () => systemStore.set(shownNotificationsAtom, []),
  subscribeToPresses: listener =>
    systemStore.sub(lastPressAtom, () =>
      listener(systemStore.get(lastPressAtom)),
    ),
  getLaunchPress: async () => null,
  // A page keeps running behind another app, so it needs no service.
  supportsInstantAlerts: () => true,
  async startInstantAlerts() {},
  async stopInstantAlerts() {},
};

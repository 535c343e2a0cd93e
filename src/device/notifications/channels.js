import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

export const CHANNELS = {
  callsToAction: {
    id: 'calls-to-action',
    name: 'Calls to action',
    description: 'From the organizations and officials you follow',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  personalUpdates: {
    id: 'personal-updates',
    name: 'Personal updates',
    description: 'Your events, letters and reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  callScript: {
    id: 'call-script',
    name: 'Call script',
    description: 'What to say, while you are on a call',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  },
  instantAlerts: {
    id: 'instant-alerts',
    name: 'Instant alerts',
    description: 'Shown while Townbell stays connected',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
};

/** Android drops a notification whose channel is missing. Repeating this is harmless. */
export function ensureChannel(channel) {
  return notifee.createChannel({
    ...channel,
    visibility: AndroidVisibility.PRIVATE,
  });
}

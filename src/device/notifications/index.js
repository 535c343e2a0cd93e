import {
  cancelReminder,
  clearNotifications,
  hideCallScript,
  scheduleReminder,
  showBacklog,
  showCallScript,
  showPush,
} from './display';
import {
  startInstantAlerts,
  stopInstantAlerts,
  supportsInstantAlerts,
} from './instantAlerts';
import { hasPermission, openSettings, requestPermission } from './permission';
import { getLaunchPress, subscribeToPresses } from './presses';

export { registerInstantAlertsService } from './instantAlerts';

/** The phone's notifications. Only this directory imports notifee. */
export const notifications = {
  hasPermission,
  requestPermission,
  openSettings,
  showPush,
  showBacklog,
  showCallScript,
  hideCallScript,
  scheduleReminder,
  cancelReminder,
  clearNotifications,
  subscribeToPresses,
  getLaunchPress,
  supportsInstantAlerts,
  startInstantAlerts,
  stopInstantAlerts,
};

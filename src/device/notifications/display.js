import notifee, {
  AndroidGroupAlertBehavior,
  TriggerType,
} from '@notifee/react-native';
import { INBOX_LINK } from '@townbell/common/links.js';
import { Platform } from 'react-native';

import { CHANNELS, ensureChannel } from './channels';
import { buildNotification } from './content';
import { isAppAuthorized } from './permission';

const BACKLOG_ID = 'backlog';
const CALL_SCRIPT_ID = 'call-script';

/** Does nothing without permission; a push then shows only in the inbox. */
export async function displayNotification(channel, content) {
  if (!(await isAppAuthorized())) {
    return;
  }
  await ensureChannel(channel);
  await notifee.displayNotification(buildNotification(channel, content));
}

// Android groups notifications only under a summary; iOS needs just `threadId`.
function showGroupSummary({ title, body, data }) {
  return displayNotification(CHANNELS.callsToAction, {
    id: `publisher:${data.publisherId}`,
    title,
    body,
    data: { url: INBOX_LINK },
    android: {
      groupId: data.publisherId,
      groupSummary: true,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    },
  });
}

export async function showPush(push) {
  const { notificationId, publisherId, sentAt } = push.data;
  const content = {
    ...push,
    id: notificationId,
    android: { showTimestamp: true, timestamp: Date.parse(sentAt) },
  };
  if (!publisherId) {
    await displayNotification(CHANNELS.personalUpdates, content);
    return;
  }
  await displayNotification(CHANNELS.callsToAction, {
    ...content,
    android: { ...content.android, groupId: publisherId },
    ios: { threadId: publisherId },
  });
  if (Platform.OS === 'android') {
    await showGroupSummary(push);
  }
}

export function showBacklog({ title, body }) {
  return displayNotification(CHANNELS.callsToAction, {
    id: BACKLOG_ID,
    title,
    body,
    data: { url: INBOX_LINK },
  });
}

/** A tap returns to the app as it was left, so the script has no `url`. */
export function showCallScript({ title, body }) {
  return displayNotification(CHANNELS.callScript, {
    id: CALL_SCRIPT_ID,
    title,
    body,
    android: { autoCancel: false },
  });
}

export function hideCallScript() {
  return notifee.cancelDisplayedNotification(CALL_SCRIPT_ID);
}

/** Replaces the reminder with the same `id`. `time` is a Date in the future. */
export async function scheduleReminder({ id, title, body, url, time }) {
  const channel = CHANNELS.personalUpdates;
  await ensureChannel(channel);
  await notifee.createTriggerNotification(
    buildNotification(channel, { id, title, body, data: { url } }),
    { type: TriggerType.TIMESTAMP, timestamp: time.getTime() },
  );
}

export function cancelReminder(id) {
  return notifee.cancelTriggerNotification(id);
}

/** Removes every displayed notification and every reminder. */
export function clearNotifications() {
  return notifee.cancelAllNotifications();
}

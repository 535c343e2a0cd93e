/** Pushes that one publisher can send one user in any 24 hours. */
export const DAILY_PUSH_CAP = 3;

export const NOTIFICATION_RETENTION_DAYS = 30;

/** The server stops counting unread notifications here. */
export const MAX_UNREAD_COUNT = 100;

/** Returns the text of an action's push, as it is both previewed and sent. */
export function buildActionPushText({ publisherName, actionTitle }) {
  return { title: publisherName, body: actionTitle };
}

/** Events that the server emits. docs/api.md lists their payloads. */
export const SERVER_EVENTS = {
  actionChanged: 'action:changed',
  activityNew: 'activity:new',
  activityRemove: 'activity:remove',
  countersUpdate: 'counters:update',
  friendsChanged: 'friends:changed',
  letterChanged: 'letter:changed',
  pushNew: 'push:new',
};

/** Events that the app emits. */
export const CLIENT_EVENTS = {
  pushAcknowledge: 'push:acknowledge',
  subscriptionsUpdate: 'subscriptions:update',
};

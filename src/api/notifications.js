import { api } from './client';

export function registerDevice(token) {
  return api.put('/v1/me/device', { token });
}

export function fetchPendingPushes() {
  return api.get('/v1/notifications/pending');
}

export function acknowledgePushes(ids) {
  return api.post('/v1/notifications/acknowledge', { ids });
}

export function fetchNotifications(cursor) {
  return api.get('/v1/notifications', { cursor });
}

export function fetchUnreadCount() {
  return api.get('/v1/notifications/unread');
}

export function markNotificationsRead(through) {
  return api.post('/v1/notifications/read', { through });
}

export function markNotificationOpened(notificationId) {
  return api.post(`/v1/notifications/${notificationId}/open`);
}

export function fetchAudience(publisherId) {
  return api.get(`/v1/publishers/${publisherId}/audience`);
}

export function fetchFunnel(actionId) {
  return api.get(`/v1/actions/${actionId}/funnel`);
}

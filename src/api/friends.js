import { api } from './client';

export function fetchPeople(query) {
  return api.get('/v1/users', { q: query });
}

export function fetchIncomingRequests(cursor) {
  return api.get('/v1/friend-requests/incoming', { cursor });
}

export function fetchOutgoingRequests(cursor) {
  return api.get('/v1/friend-requests/outgoing', { cursor });
}

export function sendFriendRequest(userId) {
  return api.post('/v1/friend-requests', { userId });
}

export function acceptFriendRequest(userId) {
  return api.post(`/v1/friend-requests/${userId}/accept`);
}

export function declineFriendRequest(userId) {
  return api.post(`/v1/friend-requests/${userId}/decline`);
}

export function cancelFriendRequest(userId) {
  return api.delete(`/v1/friend-requests/${userId}`);
}

export function fetchFriends(cursor) {
  return api.get('/v1/friends', { cursor });
}

export function removeFriend(userId) {
  return api.delete(`/v1/friends/${userId}`);
}

export function fetchBlockedPeople(cursor) {
  return api.get('/v1/blocks', { cursor });
}

export function blockUser(userId) {
  return api.put(`/v1/blocks/${userId}`);
}

export function unblockUser(userId) {
  return api.delete(`/v1/blocks/${userId}`);
}

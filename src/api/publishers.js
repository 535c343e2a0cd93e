import { api } from './client';

export function searchPublishers(searchText, cursor) {
  return api.get('/v1/publishers', { q: searchText, cursor });
}

export function fetchSuggestedPublishers() {
  return api.get('/v1/me/suggested-publishers');
}

export function fetchPublisher(publisherId) {
  return api.get(`/v1/publishers/${publisherId}`);
}

export function fetchOpenActions(publisherId, cursor) {
  return api.get(`/v1/publishers/${publisherId}/actions`, { cursor });
}

export function fetchFollowedPublishers(cursor) {
  return api.get('/v1/me/follows', { cursor });
}

export function putFollow(publisherId, notify) {
  return api.put(`/v1/publishers/${publisherId}/follow`, { notify });
}

export function deleteFollow(publisherId) {
  return api.delete(`/v1/publishers/${publisherId}/follow`);
}

export function fetchOwnPublishers() {
  return api.get('/v1/me/publishers');
}

export function createApplication(application) {
  return api.post('/v1/publishers', application);
}

export function deleteApplication(publisherId) {
  return api.delete(`/v1/publishers/${publisherId}`);
}

export function patchPublisher(publisherId, changes) {
  return api.patch(`/v1/publishers/${publisherId}`, changes);
}

import { api } from './client';

export function fetchAllActions(publisherId, cursor) {
  return api.get(`/v1/publishers/${publisherId}/all-actions`, { cursor });
}

export function fetchReach(publisherId, content) {
  return api.post(`/v1/publishers/${publisherId}/reach`, content);
}

export function createDraft(publisherId, content) {
  return api.post('/v1/actions', { ...content, publisherId });
}

export function patchAction(actionId, changes) {
  return api.patch(`/v1/actions/${actionId}`, changes);
}

export function deleteDraft(actionId) {
  return api.delete(`/v1/actions/${actionId}`);
}

export function checkAction(actionId) {
  return api.post(`/v1/actions/${actionId}/check`);
}

export function publishAction(actionId) {
  return api.post(`/v1/actions/${actionId}/publish`);
}

export function closeAction(actionId) {
  return api.post(`/v1/actions/${actionId}/close`);
}

export function duplicateAction(actionId) {
  return api.post(`/v1/actions/${actionId}/duplicate`);
}

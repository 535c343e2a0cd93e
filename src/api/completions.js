import { api } from './client';

export function createCompletion(actionId, input) {
  return api.post(`/v1/actions/${actionId}/completions`, input);
}

export function patchCompletion(completionId, changes) {
  return api.patch(`/v1/completions/${completionId}`, changes);
}

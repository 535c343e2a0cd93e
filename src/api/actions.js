import { api } from './client';

export function fetchAction(actionId) {
  return api.get(`/v1/actions/${actionId}`);
}

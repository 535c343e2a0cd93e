import { api } from './client';

export function fetchHistory(cursor) {
  return api.get('/v1/me/history', { cursor });
}

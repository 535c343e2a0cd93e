import { api } from './client';

export function fetchFeedPage(feed, { cursor, limit }) {
  return api.get(`/v1/feeds/${feed}`, { cursor, limit });
}

export function fetchMostActive() {
  return api.get('/v1/feeds/most-active');
}

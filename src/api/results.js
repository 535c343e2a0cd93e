import { api } from './client';

export function fetchResults(actionId) {
  return api.get(`/v1/actions/${actionId}/results`);
}

export function fetchResultsCsv(actionId) {
  return api.get(`/v1/actions/${actionId}/results.csv`);
}

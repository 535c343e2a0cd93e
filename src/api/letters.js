import { api } from './client';

export function postLetters(actionId, letter) {
  return api.post(`/v1/actions/${actionId}/letters`, letter);
}

export function fetchLetter(completionId) {
  return api.get(`/v1/completions/${completionId}/letter`);
}

export function retryLetter(completionId) {
  return api.post(`/v1/completions/${completionId}/letter/retry`);
}

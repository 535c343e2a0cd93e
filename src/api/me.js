import { api } from './client';

export function fetchMe() {
  return api.get('/v1/me');
}

export function patchMe(changes) {
  return api.patch('/v1/me', changes);
}

export function deleteMe() {
  return api.delete('/v1/me');
}

import { api } from './client';

export function fetchDirectoryStatus() {
  return api.get('/v1/admin/directory');
}

export function searchDirectory(searchText, cursor) {
  return api.get('/v1/admin/officials', { q: searchText, cursor });
}

export function createOfficial(fields) {
  return api.post('/v1/admin/officials', fields);
}

export function patchOfficial(officialId, changes) {
  return api.patch(`/v1/admin/officials/${officialId}`, changes);
}

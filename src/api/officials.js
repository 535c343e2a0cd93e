import { api } from './client';

export function fetchMyOfficials() {
  return api.get('/v1/me/officials');
}

export function fetchDistricts(zip) {
  return api.get('/v1/districts', { zip });
}

export function fetchDelegation(state, district) {
  return api.get('/v1/officials', { state, district });
}

export function searchOfficials(searchText, cursor) {
  return api.get('/v1/officials', { q: searchText, cursor });
}

export function fetchOfficial(officialId) {
  return api.get(`/v1/officials/${officialId}`);
}

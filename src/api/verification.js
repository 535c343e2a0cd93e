import { api } from './client';

export function fetchReviewQueue(cursor) {
  return api.get('/v1/admin/publishers', { cursor });
}

export function fetchPublisherForAdmin(publisherId) {
  return api.get(`/v1/admin/publishers/${publisherId}`);
}

export function verifyApplication(publisherId) {
  return api.post(`/v1/admin/publishers/${publisherId}/verify`);
}

export function declineApplication(publisherId, reason) {
  return api.post(`/v1/admin/publishers/${publisherId}/decline`, { reason });
}

export function putDomains(publisherId, domains) {
  return api.put(`/v1/admin/publishers/${publisherId}/domains`, { domains });
}

export function deleteDomainRequest(publisherId) {
  return api.delete(`/v1/admin/publishers/${publisherId}/requested-domains`);
}

export function addEditor(publisherId, email) {
  return api.post(`/v1/admin/publishers/${publisherId}/editors`, { email });
}

export function removeEditor(publisherId, userId) {
  return api.delete(`/v1/admin/publishers/${publisherId}/editors/${userId}`);
}

import { api } from './client';

export function fetchUpcomingEvents(filter, cursor) {
  return api.get('/v1/events', { ...filter, cursor });
}

export function fetchPublisherEvents(publisherId, cursor) {
  return api.get(`/v1/publishers/${publisherId}/events`, { cursor });
}

export function fetchEvent(eventId) {
  return api.get(`/v1/events/${eventId}`);
}

export function putRsvp(eventId, status) {
  return api.put(`/v1/events/${eventId}/rsvp`, { status });
}

export function createEvent(publisherId, content) {
  return api.post('/v1/events', { publisherId, ...content });
}

export function patchEvent(eventId, changes) {
  return api.patch(`/v1/events/${eventId}`, changes);
}

export function deleteEvent(eventId) {
  return api.delete(`/v1/events/${eventId}`);
}

export function publishEvent(eventId) {
  return api.post(`/v1/events/${eventId}/publish`);
}

export function cancelEvent(eventId) {
  return api.post(`/v1/events/${eventId}/cancel`);
}

export function duplicateEvent(eventId) {
  return api.post(`/v1/events/${eventId}/duplicate`);
}

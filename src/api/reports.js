import { api } from './client';

export function createReport(report) {
  return api.post('/v1/reports', report);
}

export function fetchOpenReports(cursor) {
  return api.get('/v1/admin/reports', { cursor });
}

/** `operation` is "dismiss", "remove" or "suspend". */
export function resolveReport(reportId, operation) {
  return api.post(`/v1/admin/reports/${reportId}/${operation}`);
}

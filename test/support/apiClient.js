import request from 'supertest';

/** Returns `get`, `post`, `put`, `patch` and `delete`, each `(path, body)`. */
export function createApiClient(serverUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createSender = method => (path, body) =>
    request(serverUrl)[method](path).set(headers).send(body);
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

import { api } from './client';

export function requestSignInCode(email) {
  return api.post('/v1/auth/code', { email });
}

export function createToken({ email, code }) {
  return api.post('/v1/auth/token', { email, code });
}

export function revokeToken(token) {
  return api.delete('/v1/auth/token', { token });
}

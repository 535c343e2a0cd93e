import { hash } from 'node:crypto';

export function hashText(text) {
  return hash('sha256', text, 'base64url');
}

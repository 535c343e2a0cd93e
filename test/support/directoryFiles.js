import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function getFixturePath(fileName) {
  return fileURLToPath(
    new URL(`fixtures/directory/${fileName}`, import.meta.url),
  );
}

export function readFixture(fileName) {
  return readFileSync(getFixturePath(fileName), 'utf8');
}

import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { withClient } from '../server/platform/database.js';
import { OperatorError } from '../server/platform/errors.js';
import { loadEnvironment } from '../server/platform/settings.js';

export const DEV_DATABASE_NAME = 'townbell_dev';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const DUPLICATE_DATABASE = '42P04';

// Linux packages accept the current user without a password only on the socket.
function getDefaultServerUrl() {
  const host = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? encodeURIComponent(LINUX_SOCKET_DIRECTORY)
    : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${host}:5432`;
}

/** Returns the URL of database `name` on the server that DATABASE_URL names. */
export function getDatabaseUrl(name) {
  const serverUrl = loadEnvironment().DATABASE_URL || getDefaultServerUrl();
  if (!URL.canParse(serverUrl)) {
    throw new OperatorError(
      'DATABASE_URL must look like postgres://user:password@host:5432/database.',
    );
  }
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

/** Creates database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name, { template = 'template0' } = {}) {
  await withClient(getDatabaseUrl('postgres'), async client => {
    try {
      await client.query(
        `CREATE DATABASE ${client.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${client.escapeIdentifier(template)}`,
      );
    } catch (error) {
      if (error.code !== DUPLICATE_DATABASE) {
        throw new OperatorError(
          `Cannot create database ${name}: ${error.message}.\n` +
            'Set DATABASE_URL to a role that has CREATEDB.',
        );
      }
    }
  });
  return getDatabaseUrl(name);
}

export async function dropDatabase(name) {
  await withClient(getDatabaseUrl('postgres'), client =>
    client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`),
  );
}

import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase } from '../../dev/databases.js';

/**
 * Creates a database with a unique name. It is a copy of the test run's
 * migrated template when there is one, and empty otherwise or with `isEmpty`.
 */
export async function createTestDatabase({ isEmpty = false } = {}) {
  const name = `townbell_test_${randomBytes(6).toString('hex')}`;
  const template = isEmpty ? undefined : process.env.TEMPLATE_DATABASE;
  const url = await ensureDatabase(name, { template });
  return { name, url, drop: () => dropDatabase(name) };
}

import { seedDatabase } from '../../../dev/seed/index.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { createSession } from '../../../server/accounts/sessions.js';
import { sql } from '../../../server/platform/database.js';
import { createApiClient } from '../../support/apiClient.js';
import { createUser } from '../../support/fixtures/users.js';
import { test as phoneTest } from './test.js';

export { expect } from './test.js';

const EMPTY_PROFILE = {
  displayName: null,
  zip: null,
  state: null,
  district: null,
  isOnboarded: false,
};

async function signInAs(server, role) {
  if (role === 'newcomer') {
    return createUser(server, EMPTY_PROFILE);
  }
  const { email } = TEST_LOGINS.find(login => login.role === role);
  const { id } = await server.database.queryOne(
    sql`SELECT id FROM users WHERE email = ${email}`,
  );
  const token = await createSession(server.database, id, server.clock.now());
  return { token, ...createApiClient(server.url, token) };
}

export const test = phoneTest.extend({
  /**
   * `openSeededPhone(role, options)` opens a phone on the dev seed. `role` is that of
   * a test login, "newcomer" for an account with no profile, or null for signed out.
   */
  async openSeededPhone({ server, openPhone }, provide) {
    await seedDatabase(server.context);
    await provide(async (role, options) =>
      openPhone(role && (await signInAs(server, role)), options),
    );
  },
});

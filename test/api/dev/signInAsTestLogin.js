import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { createSession } from '../../../server/accounts/sessions.js';
import { upsertUser } from '../../../server/accounts/users.js';
import { createApiClient } from '../../support/apiClient.js';

/** Returns an API client for the test login that has `role`. */
export async function signInAsTestLogin({ database, clock, url }, role) {
  const { email } = TEST_LOGINS.find(login => login.role === role);
  const user = await upsertUser(database, email, clock.now());
  const token = await createSession(database, user.id, clock.now());
  return createApiClient(url, token);
}

import { buildActionLink } from '@townbell/common/links.js';

import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { findButton, pressDialogButton, returnToApp } from './phone.js';
import { test as phoneTest } from './test.js';

export { expect } from './test.js';

export const test = phoneTest.extend({
  /**
   * `openAction({ action, user, startsOnFeed, ...contextOptions })` publishes an action
   * to a follower in NY-12 and opens their phone on it. The first two are overrides.
   */
  async openAction({ server, openPhone }, provide) {
    await createNewYorkDelegation(server);
    const publisher = await createPublisher(server);

    await provide(async (options = {}) => {
      const {
        action: actionFields,
        user: userFields,
        startsOnFeed,
        ...contextOptions
      } = options;
      const action = await createAction(server, publisher, actionFields);
      const user = await createUser(server, userFields);
      await user.put(`/v1/publishers/${publisher.id}/follow`, {}).expect(200);
      const link = startsOnFeed ? '' : buildActionLink(action.id);
      const page = await openPhone(user, { link, ...contextOptions });
      const closeAction = () =>
        publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);
      return { page, action, user, publisher, closeAction };
    });
  },
});

export function findActionCard(page, action) {
  return findButton(page, new RegExp(action.title));
}

/** Returns from the dialer or the composer and answers the question. */
export async function answerOnReturn(page, answer) {
  await returnToApp(page);
  await pressDialogButton(page, answer);
}

/** Lists the server's completions, oldest first, as "call Okafor voicemail friends". */
export async function listStoredCompletions(server) {
  const rows = await server.database.query(sql`
    SELECT concat_ws(' ', method, last_name, outcome, visibility) AS summary
    FROM completions LEFT JOIN officials ON officials.id = official_id
    ORDER BY completions.created_at`);
  return rows.map(row => row.summary);
}

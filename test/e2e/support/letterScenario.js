import { createAction } from '../../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { test as baseTest } from './test.js';

/** Adds `scenario`: a `user`, their officials, and a `publisher` with an `action`. */
export const test = baseTest.extend({
  async scenario({ server }, provide) {
    const publisher = await createPublisher(server);
    await provide({
      ...(await createNewYorkDelegation(server)),
      publisher,
      action: await createAction(server, publisher),
      user: await createUser(server),
    });
  },
});

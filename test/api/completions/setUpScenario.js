import { createAction } from '../../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';

/** Gives the suite `officials` and a `publisher`, and each test a new `user` and `action`. */
export function setUpScenario(server) {
  const scenario = {};
  beforeAll(async () => {
    scenario.officials = await createNewYorkDelegation(server);
    scenario.publisher = await createPublisher(server);
  });
  beforeEach(async () => {
    scenario.user = await createUser(server);
    scenario.action = await createAction(server, scenario.publisher);
  });
  return scenario;
}

import { createAction } from '../../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';

/** Gives each test a new `user` and `action`, with one `publisher` and delegation. */
export function setUpScenario(server) {
  const scenario = {};
  beforeAll(async () => {
    const delegation = await createNewYorkDelegation(server);
    Object.assign(scenario, delegation, {
      officials: Object.values(delegation),
      publisher: await createPublisher(server),
    });
  });
  beforeEach(async () => {
    scenario.user = await createUser(server);
    scenario.action = await createAction(server, scenario.publisher);
  });
  return scenario;
}

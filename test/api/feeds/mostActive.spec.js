import { HOUR_MS } from '@townbell/common/constants.js';

import { createAction } from '../../support/fixtures/actions.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let publisher;

beforeEach(async () => {
  server = await startTestServer();
  publisher = await createPublisher(server);
});
afterEach(() => server.stop());

async function addPrivateSignatures(action, signerCount) {
  for (let index = 0; index < signerCount; index += 1) {
    await createCompletion(server, await createUser(server), action, {
      visibility: 'private',
    });
  }
}

async function listMostActive() {
  const { body } = await publisher.editor
    .get('/v1/feeds/most-active')
    .expect(200);
  return body.items;
}

test("ranks by the last hour's rise, not by the total", async () => {
  const olderAction = await createAction(server, publisher, { title: 'Older' });
  const newerAction = await createAction(server, publisher, { title: 'Newer' });
  await addPrivateSignatures(olderAction, 3);
  server.clock.advance(HOUR_MS);
  await addPrivateSignatures(olderAction, 1);
  await addPrivateSignatures(newerAction, 2);

  expect(await listMostActive()).toMatchObject([
    { title: 'Newer', completionCount: 2, hourlyRise: 2 },
    { title: 'Older', completionCount: 4, hourlyRise: 1 },
  ]);
});

test('drops an action as soon as it closes', async () => {
  const action = await createAction(server, publisher);
  await addPrivateSignatures(action, 1);
  expect(await listMostActive()).toHaveLength(1);

  await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);

  expect(await listMostActive()).toEqual([]);
});

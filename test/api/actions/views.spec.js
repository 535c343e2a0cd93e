import { createAction } from '../../support/fixtures/actions.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let publisher;
let user;

beforeEach(async () => {
  publisher = await createPublisher(server);
  user = await createUser(server);
});

async function getAction(action, viewer = user) {
  return (await viewer.get(`/v1/actions/${action.id}`).expect(200)).body;
}

test('counts are the sums over the counter stripes', async () => {
  const action = await createAction(server, publisher);
  for (const stripe of [0, 5]) {
    await insertRow(server.database, 'action_counters', {
      actionId: action.id,
      stripe,
      completionCount: 4,
      signerCount: 3,
    });
  }

  expect(await getAction(action)).toMatchObject({
    completionCount: 8,
    signerCount: 6,
    counterVersion: 14,
  });
});

test('specific targets are included with their contacts', async () => {
  const { id, phone } = await createOfficial(server);
  const action = await createAction(server, publisher, {
    targetMode: 'specific',
    targetOfficialIds: [id],
  });

  expect((await getAction(action)).targetOfficials).toMatchObject([
    { id, phone },
  ]);
});

test('myCompletions holds only the viewer’s completions', async () => {
  const action = await createAction(server, publisher);
  const completion = {
    id: crypto.randomUUID(),
    method: 'donate',
    visibility: 'private',
  };
  await user
    .post(`/v1/actions/${action.id}/completions`, completion)
    .expect(201);

  expect((await getAction(action)).myCompletions).toMatchObject([completion]);
  expect((await getAction(action, publisher.editor)).myCompletions).toEqual([]);
});

describe('a publisher’s lists', () => {
  beforeEach(async () => {
    const actionsFromOldest = [
      { title: 'Older' },
      { title: 'Newer' },
      { title: 'Expired', deadline: new Date('2020-01-01') },
      { title: 'Removed', state: 'removed' },
      { title: 'Draft', state: 'draft' },
    ];
    for (const overrides of actionsFromOldest) {
      server.clock.advance(1);
      await createAction(server, publisher, overrides);
    }
  });

  async function readAllPages(viewer, listName) {
    const actions = [];
    let cursor = '';
    while (cursor !== null) {
      const { body } = await viewer
        .get(
          `/v1/publishers/${publisher.id}/${listName}?limit=1&cursor=${cursor}`,
        )
        .expect(200);
      actions.push(...body.items);
      cursor = body.nextCursor;
    }
    return actions.map(({ title, state }) => `${title}: ${state}`);
  }

  test('the public list has the open actions, newest first', async () => {
    expect(await readAllPages(user, 'actions')).toEqual([
      'Newer: published',
      'Older: published',
    ]);
  });

  test('the editor’s list has every state', async () => {
    expect(await readAllPages(publisher.editor, 'all-actions')).toEqual([
      'Draft: draft',
      'Removed: removed',
      'Expired: closed',
      'Newer: published',
      'Older: published',
    ]);
  });

  test('the editor’s list is forbidden to others', async () => {
    await user.get(`/v1/publishers/${publisher.id}/all-actions`).expect(403);
  });
});

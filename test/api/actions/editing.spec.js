import { DAY_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import {
  ACTION_CONTENT,
  createAction,
  publishAction,
} from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let publisher;
let follower;
let action;

beforeEach(async () => {
  publisher = await createPublisher(server);
  follower = await createUser(server);
  await follower.put(`/v1/publishers/${publisher.id}/follow`);
  action = await publishAction(publisher);
});

function updateAction(changes, { id } = action) {
  return publisher.editor.patch(`/v1/actions/${id}`, changes);
}

function getRelativeDate(offsetMs) {
  return new Date(server.clock.now().getTime() + offsetMs);
}

test('text and deadline can change after publishing', async () => {
  const changes = {
    title: 'New title',
    deadline: getRelativeDate(DAY_MS).toISOString(),
  };

  const { body } = await updateAction(changes).expect(200);

  expect(body).toEqual({ ...action, ...changes });
});

test('an edit sends no new push', async () => {
  await updateAction({ title: 'New title' }).expect(200);
  await server.waitForJobs();

  const notifications = await server.database.query(
    sql`SELECT FROM notifications WHERE user_id = ${follower.id}`,
  );
  expect(notifications).toHaveLength(1);
});

test.each([
  ['methods', ['call']],
  ['chamber', 'senate'],
  ['targetMode', 'specific'],
  ['script', 'Hello {unknown}'],
  ['donateUrl', 'https://other.test/give'],
  ['deadline', '2020-01-01T00:00:00Z'],
])(
  '%s = %j is refused after publishing and nothing is saved',
  async (field, value) => {
    const { body } = await updateAction({
      title: 'New title',
      [field]: value,
    }).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([field]);
    expect((await follower.get(`/v1/actions/${action.id}`)).body).toEqual(
      action,
    );
  },
);

describe('the unchecked fields of a method that is not offered', () => {
  const donateUrl = 'https://other.test/give';

  test('are cleared by publishing', async () => {
    const callAction = await publishAction(publisher, {
      methods: ['call'],
      donateUrl,
    });

    expect(callAction).toMatchObject({
      script: ACTION_CONTENT.script,
      donateUrl: null,
      petitionGoal: null,
    });
  });

  test('stay empty after an edit', async () => {
    const callAction = await publishAction(publisher, { methods: ['call'] });

    const { body } = await updateAction({ donateUrl }, callAction);

    expect(body.donateUrl).toBeNull();
  });
});

test('petition text can change before the first signature', async () => {
  await updateAction({ petitionText: 'New petition text' }).expect(200);
});

describe('after the first signature', () => {
  beforeEach(() =>
    follower
      .post(`/v1/actions/${action.id}/completions`, {
        id: crypto.randomUUID(),
        method: 'petition',
        visibility: 'private',
        name: 'Sam Rivera',
        zip: '10001',
      })
      .expect(201),
  );

  test('petition text cannot change', async () => {
    const { body } = await updateAction({
      petitionText: 'New petition text',
    }).expect(400);

    expect(Object.keys(body.error.fields)).toEqual(['petitionText']);
  });

  test('unchanged fixed fields may be sent with a new goal', async () => {
    const { body } = await updateAction({
      ...ACTION_CONTENT,
      petitionGoal: 500,
    }).expect(200);

    expect(body).toMatchObject({ petitionGoal: 500, signerCount: 1 });
  });
});

test('a later deadline does not reopen an expired action', async () => {
  const expiredAction = await createAction(server, publisher, {
    deadline: getRelativeDate(-DAY_MS),
  });

  const { body } = await updateAction(
    { deadline: getRelativeDate(DAY_MS) },
    expiredAction,
  ).expect(409);

  expect(body.error.code).toBe('action_closed');
});

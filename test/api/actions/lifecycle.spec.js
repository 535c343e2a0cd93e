import { HOUR_MS } from '@townbell/common/constants.js';

import {
  closeExpiredActions,
  removeAction,
} from '../../../server/actions/lifecycle.js';
import { ANNOUNCEMENTS } from '../../../server/platform/announcements.js';
import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();
const announcements = [];

let publisher;
let citizen;

beforeAll(() => {
  server.context.announcer.subscribe(ANNOUNCEMENTS.actionChanged, payloads =>
    announcements.push(...payloads),
  );
});

beforeEach(async () => {
  publisher = await createPublisher(server);
  citizen = await createUser(server);
});

function createDraft() {
  return createAction(server, publisher, { state: 'draft', publishedAt: null });
}

function createExpiredAction() {
  const deadline = new Date(server.clock.now() - HOUR_MS);
  return createAction(server, publisher, { deadline });
}

function waitForAnnouncement(action) {
  return waitUntil(() =>
    announcements.find(({ actionId }) => actionId === action.id),
  );
}

describe('publishing', () => {
  test('makes a draft readable by anyone', async () => {
    const draft = await createDraft();

    await publisher.editor.post(`/v1/actions/${draft.id}/publish`).expect(200);

    const { body } = await citizen.get(`/v1/actions/${draft.id}`).expect(200);
    expect(body).toMatchObject({
      state: 'published',
      publishedAt: expect.any(String),
    });
  });

  test('announces the action', async () => {
    const draft = await createDraft();

    await publisher.editor.post(`/v1/actions/${draft.id}/publish`);

    expect(await waitForAnnouncement(draft)).toEqual({
      actionId: draft.id,
      publisherId: publisher.id,
    });
  });

  test('sends one push for more concurrent requests than pool connections', async () => {
    await citizen.put(`/v1/publishers/${publisher.id}/follow`);
    const draft = await createDraft();

    await Promise.all(
      Array.from({ length: 15 }, () =>
        publisher.editor.post(`/v1/actions/${draft.id}/publish`).expect(200),
      ),
    );
    await server.waitForJobs();

    const notifications = await server.database.query(
      sql`SELECT FROM notifications WHERE user_id = ${citizen.id}`,
    );
    expect(notifications).toHaveLength(1);
  });

  test('is refused for a closed action', async () => {
    const action = await createAction(server, publisher, { state: 'closed' });

    const { body } = await publisher.editor
      .post(`/v1/actions/${action.id}/publish`)
      .expect(409);

    expect(body.error.code).toBe('action_closed');
  });

  test('does not result from a passing check', async () => {
    const draft = await createDraft();

    await publisher.editor.post(`/v1/actions/${draft.id}/check`).expect(204);

    await citizen.get(`/v1/actions/${draft.id}`).expect(404);
  });
});

describe('closing', () => {
  test('keeps the action readable as closed, and can be repeated', async () => {
    const action = await createAction(server, publisher);

    await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);
    await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);

    const { body } = await citizen.get(`/v1/actions/${action.id}`).expect(200);
    expect(body.state).toBe('closed');
  });

  test('is refused for a draft', async () => {
    const draft = await createDraft();

    await publisher.editor.post(`/v1/actions/${draft.id}/close`).expect(409);
  });

  test('follows from a passed deadline without a timer', async () => {
    const action = await createExpiredAction();

    const { body } = await citizen.get(`/v1/actions/${action.id}`);

    expect(body.state).toBe('closed');
  });

  test('closeExpiredActions closes only the actions past their deadline', async () => {
    const expiredAction = await createExpiredAction();
    await createAction(server, publisher);

    await closeExpiredActions(server.context);

    await waitForAnnouncement(expiredAction);
    const closedActions = await server.database.query(sql`
      SELECT id FROM actions WHERE publisher_id = ${publisher.id} AND state = 'closed'`);
    expect(closedActions).toEqual([{ id: expiredAction.id }]);
  });
});

describe('a removed action', () => {
  let action;

  beforeEach(async () => {
    action = await createAction(server, publisher);
    await server.database.runTransaction(transaction =>
      removeAction(server.context, transaction, action.id),
    );
  });

  test('is announced', async () => {
    expect(await waitForAnnouncement(action)).toMatchObject({
      publisherId: publisher.id,
    });
  });

  test('is not found by a citizen', async () => {
    await citizen.get(`/v1/actions/${action.id}`).expect(404);
  });

  test('is shown to its editor as removed', async () => {
    const { body } = await publisher.editor.get(`/v1/actions/${action.id}`);

    expect(body.state).toBe('removed');
  });

  test.each(['publish', 'close', 'duplicate'])('refuses %s', async command => {
    await publisher.editor
      .post(`/v1/actions/${action.id}/${command}`)
      .expect(409);
  });
});

import { randomUUID } from 'node:crypto';

import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import {
  createEvent,
  fetchNoticeTitles,
  sendRsvp,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { sendReport } from '../../support/fixtures/reports.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let admin;
let publisher;
let reporter;

beforeAll(async () => {
  admin = await createUser(server, { role: 'admin' });
  publisher = await createPublisher(server);
});

beforeEach(async () => {
  await server.database.query(sql`DELETE FROM reports`);
  reporter = await createUser(server, { displayName: 'Ruth Bell' });
});

function postReport(targetType, targetId, reason = 'This is spam.') {
  return reporter.post('/v1/reports', { targetType, targetId, reason });
}

function resolveReport(report, operation) {
  return admin.post(`/v1/admin/reports/${report.id}/${operation}`);
}

async function fetchQueue() {
  return (await admin.get('/v1/admin/reports').expect(200)).body.items;
}

test('the queue names the target of each report, oldest first', async () => {
  const action = await createAction(server, publisher);
  const event = await createEvent(server, publisher);
  await sendReport(reporter, 'action', action, 'Misleading.');
  await sendReport(reporter, 'event', event);
  await sendReport(reporter, 'user', publisher.editor);

  expect(await fetchQueue()).toMatchObject([
    {
      reason: 'Misleading.',
      reporterName: 'Ruth Bell',
      target: { name: action.title, publisherName: publisher.name },
    },
    { target: { name: event.title, publisherName: publisher.name } },
    { target: { name: publisher.editor.displayName, publisherName: null } },
  ]);
});

test('a report needs a reason', async () => {
  const { body } = await postReport('user', admin.id, ' ').expect(400);

  expect(body.error.fields).toEqual({ reason: 'Tell us what is wrong.' });
});

test.each(['action', 'event', 'user'])(
  'an unknown %s cannot be reported',
  async targetType => {
    expect((await postReport(targetType, randomUUID())).status).toBe(404);
  },
);

test('a draft cannot be reported', async () => {
  const draft = await createEvent(server, publisher, { status: 'draft' });

  expect((await postReport('event', draft.id)).status).toBe(404);
});

test('a user cannot report themselves', async () => {
  expect((await postReport('user', reporter.id)).status).toBe(400);
});

test('a blocked user can be reported', async () => {
  const user = await createUser(server);
  await reporter.put(`/v1/blocks/${user.id}`).expect(204);

  expect((await postReport('user', user.id)).status).toBe(201);
});

test('a user has one open report per target', async () => {
  await sendReport(reporter, 'user', admin);

  const { body } = await postReport('user', admin.id).expect(409);

  expect(body.error.code).toBe('already_done');
});

test('the 21st report in an hour is refused', async () => {
  for (let reportCount = 0; reportCount < 20; reportCount += 1) {
    await sendReport(reporter, 'event', await createEvent(server, publisher));
  }

  expect((await postReport('user', admin.id)).status).toBe(429);
});

describe('with two reports on one action', () => {
  let action;
  let reports;
  beforeEach(async () => {
    action = await createAction(server, publisher);
    reports = [
      await sendReport(reporter, 'action', action),
      await sendReport(await createUser(server), 'action', action),
    ];
  });

  test('dismissing resolves only that report', async () => {
    await resolveReport(reports[0], 'dismiss').expect(200);

    expect(await fetchQueue()).toMatchObject([{ id: reports[1].id }]);
    expect((await reporter.get(`/v1/actions/${action.id}`)).status).toBe(200);
  });

  test('removing hides the action and resolves both reports', async () => {
    await resolveReport(reports[0], 'remove').expect(200);

    expect(await fetchQueue()).toEqual([]);
    expect((await reporter.get(`/v1/actions/${action.id}`)).status).toBe(404);
  });

  test('of two simultaneous removals one succeeds', async () => {
    const responses = await Promise.all(
      reports.map(report => resolveReport(report, 'remove')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('suspend is refused and leaves the reports open', async () => {
    await resolveReport(reports[0], 'suspend').expect(409);

    expect(await fetchQueue()).toHaveLength(2);
  });
});

test('removing an event hides it and notifies its respondents', async () => {
  const event = await createEvent(server, publisher);
  await sendRsvp(reporter, event);

  await resolveReport(
    await sendReport(reporter, 'event', event),
    'remove',
  ).expect(200);

  expect((await reporter.get(`/v1/events/${event.id}`)).status).toBe(404);
  expect(await fetchNoticeTitles([reporter], event)).toEqual([
    ['Event removed'],
  ]);
});

test('remove is refused for a reported user', async () => {
  const report = await sendReport(reporter, 'user', publisher.editor);

  expect((await resolveReport(report, 'remove')).status).toBe(409);
});

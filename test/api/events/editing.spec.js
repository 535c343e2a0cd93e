import { DAY_MS } from '@townbell/common/constants.js';

import {
  buildEventContent,
  createEvent,
  createRespondents,
  fetchEvent,
  fetchNoticeTitles,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let publisher;
let editor;
beforeAll(async () => {
  publisher = await createPublisher(server);
  editor = publisher.editor;
});

function postEvent(overrides) {
  return editor.post('/v1/events', {
    ...buildEventContent(server),
    publisherId: publisher.id,
    ...overrides,
  });
}

function createPastEvent(overrides) {
  return createEvent(server, publisher, {
    startsAt: new Date(server.clock.now() - DAY_MS),
    ...overrides,
  });
}

test('a new event is hidden from citizens until it is published', async () => {
  const citizen = await createUser(server);
  const { body: draft } = await postEvent().expect(201);
  await citizen.get(`/v1/events/${draft.id}`).expect(404);

  await editor.post(`/v1/events/${draft.id}/publish`).expect(200);

  expect(await fetchEvent(citizen, draft)).toMatchObject({
    title: 'Town hall on lead pipes',
    status: 'published',
    publisher: { id: publisher.id, name: publisher.name },
    isEditor: false,
    myRsvp: null,
  });
});

test('an online event needs no venue or state', async () => {
  const response = await postEvent({ online: true, venue: '', state: null });

  expect(response.body).toMatchObject({
    online: true,
    venue: null,
    state: null,
  });
});

test('a typed capacity may have a thousands separator', async () => {
  expect((await postEvent({ capacity: ' 1,200 ' })).body.capacity).toBe(1200);
});

test.each([
  ['title', '  ', 'Give the event a title.'],
  ['title', 'x'.repeat(121), 'Use at most 120 characters.'],
  ['venue', '', 'Say where it takes place.'],
  ['state', null, 'Choose a state.'],
  ['capacity', 0, /^Enter a whole number/],
  ['capacity', '2.5', /^Enter a whole number/],
  ['capacity', 2 ** 31, /^Enter a whole number/],
  ['timeZone', 'America/Nowhere', 'Choose a time zone.'],
  ['startsAt', '2090-02-30T19:00', 'Choose a date and time.'],
  ['endsAt', '2001-01-01T19:00', 'Choose an end that is after the start.'],
])('%s %j is refused at that field', async (field, value, expectedMessage) => {
  const { body } = await postEvent({ [field]: value }).expect(400);

  expect(body.error.fields).toEqual({
    [field]: expect.stringMatching(expectedMessage),
  });
});

test('an edit keeps the fields that it omits', async () => {
  const event = await fetchEvent(
    editor,
    await createEvent(server, publisher, { capacity: 5 }),
  );

  const { body } = await editor.patch(`/v1/events/${event.id}`, {
    title: 'Rally',
  });

  expect(body).toEqual({ ...event, title: 'Rally' });
});

test('the capacity cannot go below the going count', async () => {
  const event = await createEvent(server, publisher);
  await createRespondents(server, event, ['going', 'going']);

  const { body } = await editor
    .patch(`/v1/events/${event.id}`, { capacity: 1 })
    .expect(400);

  expect(body.error.fields.capacity).toMatch(/^2 people are already going/);
});

test('cancelling notifies each current respondent once', async () => {
  const event = await createEvent(server, publisher, { capacity: 1 });
  const users = await createRespondents(server, event, [
    'going',
    'going',
    'maybe',
    'cancelled',
  ]);

  await Promise.all([
    editor.post(`/v1/events/${event.id}/cancel`).expect(200),
    editor.post(`/v1/events/${event.id}/cancel`).expect(200),
  ]);

  expect(await fetchNoticeTitles(users, event)).toEqual([
    ['Event cancelled'],
    ['Event cancelled'],
    ['Event cancelled'],
    [],
  ]);
});

test('a cancelled event cannot be published again', async () => {
  const event = await createEvent(server, publisher, { status: 'cancelled' });

  expect((await editor.post(`/v1/events/${event.id}/publish`)).status).toBe(
    409,
  );
});

test.each([
  ['patch', ''],
  ['post', '/cancel'],
])('a past event refuses %s /v1/events/:id%s', async (method, suffix) => {
  const event = await createPastEvent();

  const { body } = await editor[method](
    `/v1/events/${event.id}${suffix}`,
  ).expect(409);

  expect(body.error.message).toBe('This event has ended.');
});

test('a draft whose end has passed cannot be published', async () => {
  const draft = await createPastEvent({ status: 'draft' });

  const { body } = await editor
    .post(`/v1/events/${draft.id}/publish`)
    .expect(400);

  expect(body.error.fields).toHaveProperty('endsAt');
});

test('a duplicate is a draft with the same content and no RSVPs', async () => {
  const event = await createEvent(server, publisher, { capacity: 5 });
  await createRespondents(server, event, ['going']);

  const { body: copy } = await editor
    .post(`/v1/events/${event.id}/duplicate`)
    .expect(201);

  expect(copy).toEqual({
    ...(await fetchEvent(editor, event)),
    id: expect.not.stringMatching(event.id),
    createdAt: expect.any(String),
    status: 'draft',
    goingCount: 0,
  });
});

test('a draft can be deleted', async () => {
  const draft = await createEvent(server, publisher, { status: 'draft' });

  await editor.delete(`/v1/events/${draft.id}`).expect(204);

  expect((await editor.get(`/v1/events/${draft.id}`)).status).toBe(404);
});

test('a published event cannot be deleted', async () => {
  const event = await createEvent(server, publisher);

  expect((await editor.delete(`/v1/events/${event.id}`)).status).toBe(409);
});

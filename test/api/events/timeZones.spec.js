import {
  buildEventContent,
  fetchEvent,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { setUpTestServer } from '../../support/testServer.js';

// In the US, clocks go back on 2027-11-07 and forward on 2028-03-12.
const OCTOBER = new Date('2027-10-15T12:00:00Z');
const AFTER_CLOCK_CHANGE = new Date('2027-11-09T12:00:00Z');

const server = setUpTestServer();
let publisher;

function setClock(time) {
  server.clock.advance(time - server.clock.now());
}

function postEvent(times) {
  return publisher.editor.post('/v1/events', {
    ...buildEventContent(server),
    publisherId: publisher.id,
    ...times,
  });
}

beforeEach(async () => {
  setClock(OCTOBER);
  publisher = await createPublisher(server);
});

test('field case: a 7 pm November event created in October is still 7 pm after the clocks change', async () => {
  const { body: event } = await postEvent({
    startsAt: '2027-11-10T19:00',
    endsAt: '2027-11-10T21:00',
  });

  setClock(AFTER_CLOCK_CHANGE);

  expect(await fetchEvent(publisher.editor, event)).toMatchObject({
    localStartsAt: '2027-11-10T19:00',
    startsAt: '2027-11-11T00:00:00.000Z',
  });
});

test.each([
  ['America/Los_Angeles', '2027-10-21T02:00:00.000Z'],
  ['America/Phoenix', '2027-10-21T02:00:00.000Z'],
  ['America/Denver', '2027-10-21T01:00:00.000Z'],
  ['Pacific/Guam', '2027-10-20T09:00:00.000Z'],
])('7 pm in %s is %s', async (timeZone, expectedInstant) => {
  const { body } = await postEvent({
    startsAt: '2027-10-20T19:00',
    endsAt: '2027-10-20T21:00',
    timeZone,
  });

  expect(body.startsAt).toBe(expectedInstant);
});

test('an instant is returned with its wall-clock time', async () => {
  const { body } = await postEvent({
    startsAt: '2027-11-11T00:00:00Z',
    endsAt: '2027-11-10T21:00:00-05:00',
  });

  expect(body).toMatchObject({
    localStartsAt: '2027-11-10T19:00',
    localEndsAt: '2027-11-10T21:00',
  });
});

test('a wall-clock time that the clocks skip is refused', async () => {
  const { body } = await postEvent({
    startsAt: '2028-03-12T02:30',
    endsAt: '2028-03-12T05:00',
  }).expect(400);

  expect(body.error.fields.startsAt).toMatch(/clocks skip that time/);
});

test('a wall-clock time that the clocks repeat is its first occurrence', async () => {
  const { body } = await postEvent({
    startsAt: '2027-11-07T01:30',
    endsAt: '2027-11-07T05:00',
  });

  expect(body.startsAt).toBe('2027-11-07T05:30:00.000Z');
});

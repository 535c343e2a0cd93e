import {
  createEvent,
  createRespondents,
  fetchNoticeTitles,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let publisher;
let event;
beforeEach(async () => {
  publisher = await createPublisher(server);
  event = await createEvent(server, publisher, {
    title: 'Rally',
    startsAt: '2090-11-10T19:00:00-05:00',
    capacity: 1,
  });
});

function patchEvent(changes) {
  return publisher.editor.patch(`/v1/events/${event.id}`, changes).expect(200);
}

test.each([
  [{ startsAt: '2090-11-10T18:30' }, 'on Fri, Nov 10, 6:30 – 9:00 PM EST'],
  [{ endsAt: '2090-11-10T20:00' }, 'on Fri, Nov 10, 7:00 – 8:00 PM EST'],
  [{ venue: 'Capitol steps' }, 'at Capitol steps (NY)'],
  [{ online: true }, 'online'],
  [
    { endsAt: '2090-11-10T20:00', online: true },
    'on Fri, Nov 10, 7:00 – 8:00 PM EST, online',
  ],
])('the notice for %j says %j', async (changes, expectedDetails) => {
  const [user] = await createRespondents(server, event, ['going']);

  await patchEvent(changes);

  const { body: inbox } = await user.get('/v1/notifications');
  // Intl separates the parts of a time with narrow spaces.
  expect(inbox.items.map(({ body }) => body.normalize('NFKC'))).toEqual([
    `“Rally” is now ${expectedDetails}.`,
  ]);
});

test('a repeated change notifies each current respondent once', async () => {
  const users = await createRespondents(server, event, [
    'going',
    'going',
    'maybe',
    'cancelled',
  ]);

  await Promise.all([
    patchEvent({ venue: 'Capitol steps' }),
    patchEvent({ venue: 'Capitol steps' }),
  ]);

  expect(await fetchNoticeTitles(users, event)).toEqual([
    ['Event changed'],
    ['Event changed'],
    ['Event changed'],
    [],
  ]);
});

test('a change of title, description or capacity notifies nobody', async () => {
  const users = await createRespondents(server, event, ['going']);

  await patchEvent({
    title: 'March',
    description: 'Bring a sign.',
    capacity: 9,
  });

  expect(await fetchNoticeTitles(users, event)).toEqual([[]]);
});

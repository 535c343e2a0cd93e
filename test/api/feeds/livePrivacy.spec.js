import { jest } from '@jest/globals';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { sendSubscriptions } from '../../support/feedClient.js';
import { createEvent, sendRsvp } from '../../support/fixtures/events.js';
import {
  createBlock,
  createFriendship,
} from '../../support/fixtures/friendships.js';
import { setUpTestServer } from '../../support/testServer.js';
import { changeVisibility, setUpFeedScenario } from './scenario.js';

const NO_FRAMES = { activities: [], removals: [] };

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

/** Runs `write` and returns a function that delivers its announcements late. */
async function delayAnnouncements(write) {
  const { announcer } = server.context;
  const announce = jest.spyOn(announcer, 'announce').mockReturnValue();
  await write();
  const { calls } = announce.mock;
  announce.mockRestore();
  return () => calls.forEach(call => announcer.announce(...call));
}

describe('no row or removal reaches', () => {
  test('a stranger for a friends-only row, even when it is narrowed', async () => {
    const viewer = await scenario.openViewer(scenario.stranger);

    const completion = await scenario.signPetition('friends');
    await changeVisibility(scenario.author, completion, 'private');

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a stranger when the author of a friends-only row is deleted', async () => {
    await scenario.signPetition('friends');
    const viewer = await scenario.openViewer(scenario.stranger);

    await scenario.author.delete('/v1/me').expect(204);

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a blocked viewer for a public row or its removal', async () => {
    await createBlock(server, scenario.author, scenario.stranger);
    const viewer = await scenario.openViewer(scenario.stranger);

    const completion = await scenario.signPetition('public');
    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
    await changeVisibility(scenario.author, completion, 'private');
    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('anyone when a private call joins a public row', async () => {
    const viewer = await scenario.openViewer(scenario.friend);
    await scenario.contactOfficial(0, { visibility: 'public' });
    await scenario.takeFrames(viewer);

    await scenario.contactOfficial(1, { visibility: 'private' });

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('anyone for a letter that is narrowed before it is sent', async () => {
    const viewer = await scenario.openViewer(scenario.friend);

    const letter = await scenario.contactOfficial(0, {
      method: 'fax',
      outcome: 'queued',
    });
    await changeVisibility(scenario.author, letter, 'private');

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a friend for the cancelled RSVP of a private user', async () => {
    await scenario.author.patch('/v1/me', { visibilityDefault: 'private' });
    const event = await createEvent(server, scenario.publisher);
    const viewer = await scenario.openViewer(scenario.friend);

    await sendRsvp(scenario.author, event, 'going');
    await sendRsvp(scenario.author, event, 'cancelled');

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a new friend for a row that was narrowed just before', async () => {
    const { author, stranger } = scenario;
    const viewer = await scenario.openViewer(stranger);
    const completion = await scenario.signPetition('friends');

    const deliverAnnouncements = await delayAnnouncements(() =>
      changeVisibility(author, completion, 'private'),
    );
    await createFriendship(server, author, stranger);
    deliverAnnouncements();

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('an unblocked viewer for a row that was narrowed just before', async () => {
    const { author, stranger } = scenario;
    await createBlock(server, author, stranger);
    const viewer = await scenario.openViewer(stranger);
    const completion = await scenario.signPetition('public');

    const deliverAnnouncements = await delayAnnouncements(() =>
      changeVisibility(author, completion, 'private'),
    );
    await author.delete(`/v1/blocks/${stranger.id}`).expect(204);
    await scenario.takeFrames(viewer);
    deliverAnnouncements();

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a new friend for an RSVP that was cancelled just before', async () => {
    const { author, stranger } = scenario;
    const event = await createEvent(server, scenario.publisher);
    const viewer = await scenario.openViewer(stranger);
    await sendRsvp(author, event, 'going');

    const deliverAnnouncements = await delayAnnouncements(() =>
      sendRsvp(author, event, 'cancelled'),
    );
    await createFriendship(server, author, stranger);
    deliverAnnouncements();

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a friend for an RSVP that was cancelled just before its user stopped being private', async () => {
    const { author, friend } = scenario;
    await author.patch('/v1/me', { visibilityDefault: 'private' });
    const event = await createEvent(server, scenario.publisher);
    const viewer = await scenario.openViewer(friend);
    await sendRsvp(author, event, 'going');

    const deliverAnnouncements = await delayAnnouncements(() =>
      sendRsvp(author, event, 'cancelled'),
    );
    await author.patch('/v1/me', { visibilityDefault: 'friends' });
    deliverAnnouncements();

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a stranger when the author of a public row changes their default visibility', async () => {
    const viewer = await scenario.openViewer(scenario.stranger);
    await scenario.signPetition('public');
    await scenario.takeFrames(viewer);

    await scenario.author.patch('/v1/me', { visibilityDefault: 'private' });

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });

  test('a stranger who has left Community for a new public row', async () => {
    const viewer = await scenario.openViewer(scenario.stranger);
    await sendSubscriptions(viewer.socket, { feeds: ['for-you'] });

    await scenario.signPetition('public');

    expect(await scenario.takeFrames(viewer)).toEqual(NO_FRAMES);
  });
});

test("a blocked person's frame names no user and no row", async () => {
  const { author, stranger } = scenario;
  await scenario.signPetition('public');
  const viewer = await scenario.openViewer(stranger);
  await scenario.takeFrames(viewer);

  await author.put(`/v1/blocks/${stranger.id}`).expect(204);

  expect(
    await viewer.socket.waitForPayload(SERVER_EVENTS.activityRemove),
  ).toEqual({ items: [], staleFeeds: ['community', 'friends'] });
});

test("a repeated block does not reload the blocked person's feeds", async () => {
  const { author, stranger } = scenario;
  await createBlock(server, author, stranger);
  const viewer = await scenario.openViewer(stranger);
  const staleFeeds = [];
  viewer.socket.on(SERVER_EVENTS.activityRemove, payload =>
    staleFeeds.push(...payload.staleFeeds),
  );

  await author.put(`/v1/blocks/${stranger.id}`).expect(204);
  await scenario.takeFrames(viewer);

  expect(staleFeeds).toEqual([]);
});

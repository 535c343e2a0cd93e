import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { openLiveFeeds } from '../../support/feedClient.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { createFriendship } from '../../support/fixtures/friendships.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';

export function changeVisibility(user, completion, visibility) {
  return user
    .patch(`/v1/completions/${completion.id}`, { visibility })
    .expect(200);
}

/** Reports the target, then resolves the report with "remove" or "suspend". */
export async function moderateTarget(server, target, resolution) {
  const admin = await createUser(server, { role: 'admin' });
  const { body: report } = await admin
    .post('/v1/reports', { ...target, reason: 'Abusive content' })
    .expect(201);
  await admin.post(`/v1/admin/reports/${report.id}/${resolution}`).expect(200);
}

export function waitForRemoval({ socket }, isMatch = () => true) {
  return socket.waitForPayload(SERVER_EVENTS.activityRemove, payload =>
    payload.items.some(isMatch),
  );
}

export async function waitForActivity({ socket }, feed, isMatch = () => true) {
  const payload = await socket.waitForPayload(
    SERVER_EVENTS.activityNew,
    batches => batches[feed]?.items.some(isMatch),
  );
  return payload[feed].items.find(isMatch);
}

/**
 * Returns and clears the feed frames that `viewer` has received. A marker row is
 * first added and removed, so that every earlier change has had its turn.
 */
export async function takeFeedFrames(server, action, viewer) {
  const marker = await createUser(server, { displayName: 'Marker' });
  await createFriendship(server, marker, viewer.user);
  const completion = await createCompletion(server, marker, action, {
    visibility: 'friends',
  });
  const { id } = await waitForActivity(
    viewer,
    'friends',
    item => item.userId === marker.id,
  );
  await changeVisibility(marker, completion, 'private');
  await waitForRemoval(viewer, removal => removal.match.id === id);

  const { socket } = viewer;
  const frames = {
    activities: socket
      .listPayloads(SERVER_EVENTS.activityNew)
      .flatMap(batches => Object.entries(batches))
      .flatMap(([feed, batch]) => batch.items.map(item => ({ feed, item })))
      .filter(({ item }) => item.id !== id),
    removals: socket
      .listPayloads(SERVER_EVENTS.activityRemove)
      .flatMap(payload => payload.items)
      .filter(removal => removal.match.id !== id),
  };
  socket.events = [];
  return frames;
}

/** Gives each test a new action, an author, the author's friend and a stranger. */
export function setUpFeedScenario(server) {
  const viewers = [];
  const scenario = {
    async openViewer(user, viewerServer = server) {
      const viewer = { user, ...(await openLiveFeeds(viewerServer, user)) };
      viewers.push(viewer);
      return viewer;
    },
    signPetition: (visibility, user = scenario.author) =>
      createCompletion(server, user, scenario.action, { visibility }),
    contactOfficial: (officialIndex, overrides) =>
      createCompletion(server, scenario.author, scenario.action, {
        method: 'call',
        officialId: scenario.officials[officialIndex].id,
        ...overrides,
      }),
    takeFrames: viewer => takeFeedFrames(server, scenario.markerAction, viewer),
  };

  beforeAll(async () => {
    scenario.officials = Object.values(await createNewYorkDelegation(server));
    scenario.publisher = await createPublisher(server);
    scenario.markerAction = await createAction(server, scenario.publisher);
  });
  beforeEach(async () => {
    scenario.action = await createAction(server, scenario.publisher);
    scenario.author = await createUser(server, { displayName: 'Maya Torres' });
    scenario.friend = await createUser(server);
    scenario.stranger = await createUser(server);
    await createFriendship(server, scenario.author, scenario.friend);
  });
  afterEach(() => viewers.splice(0).forEach(viewer => viewer.socket.close()));
  return scenario;
}

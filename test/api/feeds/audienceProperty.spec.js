import { VISIBILITIES } from '@townbell/common/constants.js';
import { ACTIVITY_FEEDS } from '@townbell/common/feeds/ordering.js';
import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import { loadWholeFeed } from '../../support/feedClient.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createEvent } from '../../support/fixtures/events.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { FEED_COMMANDS } from './feedCommands.js';
import {
  createFeedModel,
  describeActivity,
  listExpectedRows,
} from './feedModel.js';
import { setUpFeedScenario } from './scenario.js';

const USER_COUNT = 4;
const SUBJECT_COUNT = 2;
const RUN_COUNT = 8;
const TEST_TIMEOUT_MS = 180_000;
const COMMAND_WEIGHTS = {
  logCall: 20,
  setVisibility: 20,
  addFriend: 16,
  setRsvp: 12,
  queueLetter: 6,
  sendLetter: 6,
  toggleBlock: 5,
  setDefaultVisibility: 5,
  removeFriend: 3,
  renameUser: 2,
  deleteUser: 1,
  suspendUser: 1,
  removeAction: 1,
  removeEvent: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  userIndexes: fc.uniqueArray(fc.nat(USER_COUNT - 1), {
    minLength: 2,
    maxLength: 2,
  }),
  subjectIndex: fc.nat(SUBJECT_COUNT - 1),
  completionIndex: fc.nat(100),
  visibility: fc.constantFrom(...VISIBILITIES),
  status: fc.constantFrom('going', 'maybe', 'cancelled'),
});
// Commands within a burst run back to back, so their frames overlap.
const burstsArbitrary = fc.array(
  fc.array(commandArbitrary, { minLength: 12, maxLength: 24 }),
  {
    minLength: 3,
    maxLength: 3,
  },
);

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

function createMany(count, create) {
  return Promise.all(Array.from({ length: count }, create));
}

async function createSimulation() {
  // Hides the rows of earlier runs from Community.
  await server.database.query(
    sql`UPDATE completions SET visibility = 'private'`,
  );
  const users = await createMany(USER_COUNT, () => createUser(server));
  return {
    users,
    model: createFeedModel(),
    actions: await createMany(SUBJECT_COUNT, () =>
      createAction(server, scenario.publisher),
    ),
    events: await createMany(SUBJECT_COUNT, () =>
      createEvent(server, scenario.publisher),
    ),
    viewers: await Promise.all(users.map(user => scenario.openViewer(user))),
    everVisibleRows: [],
    rowKeysById: new Map(),
    step: 0,
  };
}

async function runCommand(simulation, command) {
  const [user, otherUser] = command.userIndexes.map(
    index => simulation.users[index],
  );
  if (user.isRevoked || otherUser.isRevoked) {
    return;
  }
  simulation.step += 1;
  // Distinct times make the model's order of steps the order of the feed.
  server.clock.advance(1);
  await FEED_COMMANDS[command.name]({
    ...command,
    server,
    user,
    otherUser,
    model: simulation.model,
    step: simulation.step,
    action: simulation.actions[command.subjectIndex],
    event: simulation.events[command.subjectIndex],
  });
  for (const viewer of simulation.users) {
    for (const feed of ACTIVITY_FEEDS) {
      const rows = listExpectedRows(simulation.model, viewer, feed);
      simulation.everVisibleRows.push(
        ...rows.map(row => `${viewer.id} ${feed} ${row}`),
      );
    }
  }
}

async function expectListsToMatchModel(simulation, viewer) {
  for (const feed of ACTIVITY_FEEDS) {
    const pagedItems = await loadWholeFeed(viewer.user, feed, { limit: 3 });
    expect(pagedItems.map(describeActivity)).toEqual(
      listExpectedRows(simulation.model, viewer.user, feed),
    );
    expect(await viewer.waitForItems(feed, pagedItems)).toEqual(pagedItems);
  }
}

async function recordRowKeys(rowKeysById) {
  const rows = await server.database.query(sql`
    SELECT id, user_id, action_id AS subject_id FROM participants WHERE user_id IS NOT NULL
    UNION ALL SELECT id, user_id, event_id FROM rsvps`);
  rows.forEach(row =>
    rowKeysById.set(row.id, `${row.userId} ${row.subjectId}`),
  );
}

async function expectFramesToLeakNothing(simulation, viewer) {
  const { activities, removals } = await scenario.takeFrames(viewer);
  for (const { feed, item } of activities) {
    expect(simulation.everVisibleRows).toContain(
      `${viewer.user.id} ${feed} ${describeActivity(item)}`,
    );
  }
  for (const { feed, match, replacement } of removals.filter(
    removal => removal.match.id,
  )) {
    const row = replacement
      ? describeActivity(replacement)
      : simulation.rowKeysById.get(match.id);
    expect(simulation.everVisibleRows).toContainEqual(
      expect.stringContaining(`${viewer.user.id} ${feed} ${row}`),
    );
  }
}

test(
  "each person's pages, live lists and frames agree with the model",
  () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(burstsArbitrary), async bursts => {
        const simulation = await createSimulation();
        for (const commands of bursts) {
          for (const command of commands) {
            await runCommand(simulation, command);
            await recordRowKeys(simulation.rowKeysById);
          }
          const activeViewers = simulation.viewers.filter(
            viewer => !viewer.user.isRevoked,
          );
          await Promise.all(
            activeViewers.map(async viewer => {
              await expectFramesToLeakNothing(simulation, viewer);
              await expectListsToMatchModel(simulation, viewer);
            }),
          );
        }
      }),
      { numRuns: RUN_COUNT, endOnFailure: true },
    ),
  TEST_TIMEOUT_MS,
);

import fc from 'fast-check';

import {
  createEvent,
  fetchEvent,
  fetchNoticeTitles,
  fetchRsvpStatuses,
} from '../../support/fixtures/events.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const USER_COUNT = 6;
const INITIAL_CAPACITY = 1;
const RUN_COUNT = 15;

const server = setUpTestServer();

const rsvpArbitrary = fc.record({
  userIndex: fc.nat(USER_COUNT - 1),
  status: fc.constantFrom('going', 'going', 'going', 'maybe', 'cancelled'),
});
const capacityChangeArbitrary = fc.record({
  capacity: fc.integer({ min: 1, max: 3 }),
});
const commandsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: rsvpArbitrary, weight: 8 },
    { arbitrary: capacityChangeArbitrary, weight: 1 },
  ),
  { minLength: 15, maxLength: 30 },
);

async function createScenario() {
  const publisher = await createPublisher(server);
  const event = await createEvent(server, publisher, {
    capacity: INITIAL_CAPACITY,
  });
  const users = await Promise.all(
    Array.from({ length: USER_COUNT }, () => createUser(server)),
  );
  const sendCommand = ({ userIndex, status, capacity }) =>
    capacity
      ? publisher.editor.patch(`/v1/events/${event.id}`, { capacity })
      : users[userIndex]
          .put(`/v1/events/${event.id}/rsvp`, { status })
          .expect(200);
  return { event, users, sendCommand };
}

function countStatus(statuses, expectedStatus) {
  return statuses.filter(status => status === expectedStatus).length;
}

/** An in-memory model of the rules: one FIFO queue in front of the seats. */
function simulateCommands(commands) {
  const statuses = Array(USER_COUNT).fill(null);
  const promotionCounts = Array(USER_COUNT).fill(0);
  let capacity = INITIAL_CAPACITY;
  let queue = [];

  for (const { userIndex, status, capacity: newCapacity } of commands) {
    if (newCapacity) {
      capacity =
        newCapacity >= countStatus(statuses, 'going') ? newCapacity : capacity;
    } else if (status !== 'going') {
      statuses[userIndex] = status === 'maybe' ? 'maybe' : null;
      queue = queue.filter(index => index !== userIndex);
    } else if (!['going', 'waitlist'].includes(statuses[userIndex])) {
      statuses[userIndex] = 'waitlist';
      queue.push(userIndex);
    }
    while (queue.length > 0 && countStatus(statuses, 'going') < capacity) {
      const seatedIndex = queue.shift();
      statuses[seatedIndex] = 'going';
      promotionCounts[seatedIndex] += seatedIndex === userIndex ? 0 : 1;
    }
  }
  return { statuses, promotionCounts };
}

test('sequential RSVPs and capacity changes match a FIFO model', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const { event, users, sendCommand } = await createScenario();

      for (const command of commands) {
        await sendCommand(command);
      }

      const noticeTitles = await fetchNoticeTitles(users, event);
      expect({
        statuses: await fetchRsvpStatuses(users, event),
        promotionCounts: noticeTitles.map(titles => titles.length),
      }).toEqual(simulateCommands(commands));
    }),
    { numRuns: RUN_COUNT },
  ));

test('concurrent RSVPs and capacity changes leave exact counts and no seat unassigned', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const { event, users, sendCommand } = await createScenario();

      await Promise.all(commands.map(sendCommand));

      const statuses = await fetchRsvpStatuses(users, event);
      const { capacity, goingCount, maybeCount, waitlistCount } =
        await fetchEvent(users[0], event);
      expect([goingCount, maybeCount, waitlistCount]).toEqual(
        ['going', 'maybe', 'waitlist'].map(status =>
          countStatus(statuses, status),
        ),
      );
      expect(goingCount).toBe(Math.min(capacity, goingCount + waitlistCount));
    }),
    { numRuns: RUN_COUNT },
  ));

import { createFrameScheduler } from '../../../server/feeds/live/scheduler.js';
import { waitUntil } from '../../support/waitUntil.js';

let emittedFrames;
let isSocketClosed;
let scheduler;

function createStream(
  eventName,
  { maxBatchSize = Infinity, errors = [], socketIds = ['socket'] } = {},
) {
  return {
    eventName,
    maxBatchSize,
    async buildFrames(context, changes) {
      if (errors.length > 0) {
        throw errors.shift();
      }
      return [{ socketIds, payload: changes }];
    },
  };
}

async function waitForFrames(frameCount) {
  await waitUntil(() => emittedFrames.length >= frameCount);
  return emittedFrames;
}

beforeEach(() => {
  emittedFrames = [];
  isSocketClosed = false;
  const close = () => {
    isSocketClosed = true;
  };
  scheduler = createFrameScheduler({
    logger: { error() {} },
    io: {
      sockets: { sockets: new Map([['socket', { conn: { close } }]]) },
      local: { to: () => ({ emit: (...frame) => emittedFrames.push(frame) }) },
    },
  });
});
afterEach(() => scheduler.stop());

test('changes that arrive during a turn are gathered into one frame', async () => {
  const stream = createStream('rows');

  [1, 2, 3].forEach(change => scheduler.enqueueChanges(stream, [change]));

  expect(await waitForFrames(2)).toEqual([
    ['rows', [1]],
    ['rows', [2, 3]],
  ]);
});

test('a backlog in one stream does not starve another', async () => {
  scheduler.enqueueChanges(
    createStream('rows', { maxBatchSize: 1 }),
    [1, 2, 3],
  );
  scheduler.enqueueChanges(createStream('counters'), [4]);

  const frames = await waitForFrames(4);

  expect(frames.map(([eventName]) => eventName)).toEqual([
    'rows',
    'counters',
    'rows',
    'rows',
  ]);
});

test('the priority stream gets every second turn', async () => {
  const rowStream = {
    ...createStream('rows', { maxBatchSize: 1 }),
    hasPriority: true,
  };
  scheduler.enqueueChanges(createStream('counters'), [1]);
  scheduler.enqueueChanges(createStream('removals'), [2]);
  scheduler.enqueueChanges(rowStream, [3, 4]);

  const frames = await waitForFrames(4);

  expect(frames.map(([eventName]) => eventName)).toEqual([
    'counters',
    'rows',
    'removals',
    'rows',
  ]);
});

test('a frame without recipients is not emitted', async () => {
  scheduler.enqueueChanges(createStream('rows', { socketIds: [] }), [1]);
  scheduler.enqueueChanges(createStream('counters'), [2]);

  expect(await waitForFrames(1)).toEqual([['counters', [2]]]);
});

test('changes are retried after a lost database connection', async () => {
  const errors = [new Error('Connection terminated')];

  scheduler.enqueueChanges(createStream('rows', { errors }), [1]);

  expect(await waitForFrames(1)).toEqual([['rows', [1]]]);
});

test('any other failure closes the sockets, so that they resync', async () => {
  const errors = [new Error('division by zero')];

  scheduler.enqueueChanges(createStream('rows', { errors }), [1]);
  await scheduler.stop();

  expect(isSocketClosed).toBe(true);
});

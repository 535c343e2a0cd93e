import { setTimeout as sleep } from 'node:timers/promises';

import { isConnectionError } from '../../platform/databaseErrors.js';

const TURN_INTERVAL_MS = 250;
const MAX_TURNS_PER_WINDOW = 4;
// One second, with a margin for uneven delivery times.
const RATE_WINDOW_MS = 1050;

/**
 * Streams with queued changes take turns, and a turn sends each socket at most
 * one frame. That caps a phone's frame rate over all streams together.
 *
 * A stream is `{ eventName, maxBatchSize, hasPriority?, buildFrames }`, where
 * `buildFrames(context, changes, deferChange)` resolves to `{ socketIds, payload }`
 * frames. The one with `hasPriority` gets every second turn. Turns never overlap,
 * so a later frame describes a later database state.
 */
export function createFrameScheduler(context) {
  const { io, logger } = context;
  const queuesByStream = new Map();
  const recentEndTimes = Array(MAX_TURNS_PER_WINDOW).fill(-Infinity);
  let runningLoop = null;
  let isStopped = false;

  /** Resolves to the time at which the next turn may start. */
  async function runTurn(stream, changes) {
    const deferChange = change => appendChanges(stream, [change]);
    const allFrames = await stream.buildFrames(context, changes, deferChange);
    // Socket.IO treats an empty room list as every socket.
    const frames = allFrames.filter(frame => frame.socketIds.length > 0);
    const startTime = performance.now();
    if (frames.length === 0) {
      return startTime;
    }
    for (const { socketIds, payload } of frames) {
      io.local.to(socketIds).emit(stream.eventName, payload);
    }
    recentEndTimes.shift();
    recentEndTimes.push(performance.now());
    // Writing to thousands of sockets takes time, so the window counts from the last write.
    return Math.max(
      startTime + TURN_INTERVAL_MS,
      recentEndTimes[0] + RATE_WINDOW_MS,
    );
  }

  // A Map iterates in insertion order, so the first stream has waited longest.
  function selectNextStream(previousStream) {
    const streams = [...queuesByStream.keys()];
    const otherStreams = streams.filter(stream => stream !== previousStream);
    return (
      otherStreams.find(stream => stream.hasPriority) ??
      otherStreams[0] ??
      previousStream
    );
  }

  async function runLoop() {
    let stream = null;
    while (queuesByStream.size > 0) {
      stream = selectNextStream(stream);
      const queue = queuesByStream.get(stream);
      queuesByStream.delete(stream);
      const changes = queue.slice(0, stream.maxBatchSize);
      appendChanges(stream, queue.slice(stream.maxBatchSize));
      try {
        const nextTurnTime = await runTurn(stream, changes);
        await sleep(Math.max(0, nextTurnTime - performance.now()));
      } catch (error) {
        logger.error({ error }, `Stream "${stream.eventName}" failed`);
        recoverChanges(stream, changes, error);
        await sleep(TURN_INTERVAL_MS);
      }
    }
    runningLoop = null;
  }

  function recoverChanges(stream, changes, error) {
    if (isConnectionError(error)) {
      appendChanges(stream, changes);
    } else {
      // A retry could fail forever. Clients reconnect and reload instead.
      io.sockets.sockets.forEach(socket => socket.conn.close());
    }
  }

  function appendChanges(stream, changes) {
    // A socket that connects later loads its pages after these changes.
    if (isStopped || changes.length === 0 || io.sockets.sockets.size === 0) {
      return;
    }
    const queue = queuesByStream.get(stream) ?? [];
    queuesByStream.set(stream, queue.concat(changes));
  }

  return {
    enqueueChanges(stream, changes) {
      appendChanges(stream, changes);
      if (queuesByStream.size > 0) {
        runningLoop ??= runLoop();
      }
    },
    async stop() {
      isStopped = true;
      queuesByStream.clear();
      await runningLoop;
    },
  };
}

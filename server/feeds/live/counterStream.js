import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { findCounters } from '../counters.js';
import { collectIds } from './changedRows.js';
import { findLocalSockets, groupFrames, listLocalSockets } from './viewers.js';

async function buildFrames(context, changes) {
  const changedActionIds = new Set(collectIds(changes, 'actionId'));
  const newWatcherIds = new Set(collectIds(changes, 'socketId'));
  const sockets =
    changedActionIds.size > 0
      ? listLocalSockets(context)
      : findLocalSockets(context, [...newWatcherIds]);
  const dueIdsBySocket = new Map(
    sockets.map(socket => [
      socket,
      socket.data.subscriptions.actionIds.filter(
        id => newWatcherIds.has(socket.id) || changedActionIds.has(id),
      ),
    ]),
  );
  const dueIds = [...new Set([...dueIdsBySocket.values()].flat())];
  if (dueIds.length === 0) {
    return [];
  }

  const counters = await findCounters(context.database, dueIds);
  const countersById = new Map(counters.map(row => [row.actionId, row]));
  return groupFrames(
    sockets,
    socket => dueIdsBySocket.get(socket).join(),
    socket => {
      const items = dueIdsBySocket
        .get(socket)
        .flatMap(id => countersById.get(id) ?? []);
      return items.length > 0 ? { items } : null;
    },
  );
}

/**
 * Sends totals to an action's watchers. A change is `{ actionId }`, or
 * `{ socketId }` for a new watcher, whose page may predate the last update.
 */
export const counterStream = {
  eventName: SERVER_EVENTS.countersUpdate,
  maxBatchSize: Infinity,
  buildFrames,
};

import { getUserRoom } from './sockets.js';

const CLUSTER_EVENT = 'emitToUsers';
// Keeps the cost of an emit proportional to its recipients.
const MAX_SCANNED_SOCKETS_PER_USER = 2;

/** Returns the broadcast operator for this process's sockets of `userIds`. */
function selectLocalSockets(io, userIds) {
  const { sockets } = io.sockets;
  if (sockets.size > userIds.length * MAX_SCANNED_SOCKETS_PER_USER) {
    return io.local.to(userIds.map(getUserRoom));
  }
  // Without rooms, Socket.IO writes in connection order, which measures faster for
  // thousands of sockets. `except` needs every socket to stay in the room of its id.
  const recipientIds = new Set(userIds);
  const otherSocketIds = [...sockets.values()]
    .filter(socket => !recipientIds.has(socket.data.userId))
    .map(socket => socket.id);
  return io.local.except(otherSocketIds);
}

/** Returns `emitToUsers(userIds, eventName, payload)`, which reaches their sockets on every process. */
export function createUserEmitter({ io, flushAdapter }) {
  io.on(CLUSTER_EVENT, (joinedUserIds, eventName, payload) =>
    selectLocalSockets(io, joinedUserIds.split(',')).emit(eventName, payload),
  );

  return async function emitToUsers(userIds, eventName, payload) {
    // Socket.IO treats an empty room list as every socket.
    if (userIds.length === 0) {
      return;
    }
    // The adapter encodes one long string faster than thousands of short ones.
    io.serverSideEmit(CLUSTER_EVENT, userIds.join(','), eventName, payload);
    // Local writes block the event loop, so the other processes are told first.
    await flushAdapter();
    selectLocalSockets(io, userIds).emit(eventName, payload);
  };
}

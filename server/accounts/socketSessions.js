import { SECOND_MS } from '@townbell/common/constants.js';
import DataLoader from 'dataloader';

import { sql } from '../platform/database.js';
import { startInterval } from '../platform/intervals.js';
import { getUserRoom } from '../platform/sockets.js';
import { getSessionRoom } from './sessions.js';

const MAX_SOCKETS_PER_USER = 10;
const SESSION_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Disconnects those of `sockets` whose session has expired or been revoked. */
export async function disconnectEndedSessions({ database, clock }, sockets) {
  const rows = await database.query(sql`
    SELECT id FROM sessions
    WHERE id = ANY(${sockets.map(socket => socket.data.sessionId)}) AND expires_at > ${clock.now()}`);
  const activeSessionIds = new Set(rows.map(row => row.id));
  sockets
    .filter(socket => !activeSessionIds.has(socket.data.sessionId))
    .forEach(socket => socket.disconnect(true));
}

// The oldest is closed, since a phone that changes network leaves a dead socket.
function enforceSocketCap(io, userId) {
  const socketIds = io.sockets.adapter.rooms.get(getUserRoom(userId));
  if (socketIds.size > MAX_SOCKETS_PER_USER) {
    const [oldestId] = socketIds;
    io.sockets.sockets.get(oldestId).disconnect(true);
  }
}

/** Ties each authenticated socket to its session. Returns a stop function. */
export function startSocketSessions(context) {
  const { io, logger } = context;
  const newSocketChecker = new DataLoader(
    async sockets => {
      await disconnectEndedSessions(context, sockets);
      return sockets;
    },
    { cache: false, batchScheduleFn: dispatch => setImmediate(dispatch) },
  );

  io.on('connection', socket => {
    const { userId, sessionId } = socket.data;
    socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    enforceSocketCap(io, userId);
    // A revocation during the handshake found the socket in neither room.
    newSocketChecker.load(socket).catch(error => {
      logger.error({ error }, 'Checking the session of a new socket failed');
      socket.conn.close();
    });
  });

  return startInterval(
    { name: 'session check', intervalMs: SESSION_CHECK_INTERVAL_MS, logger },
    () => disconnectEndedSessions(context, [...io.sockets.sockets.values()]),
  );
}

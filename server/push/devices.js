import { getSessionRoom } from '../accounts/sessions.js';
import { lockActiveUser } from '../accounts/users.js';
import { sql } from '../platform/database.js';
import { acquireTransactionLock } from '../platform/locks.js';
import { disconnectRoom } from '../platform/sockets.js';

/**
 * Binds the installation `token` to a session. An installation holds one session
 * at a time, so one that it left behind by signing out offline is revoked.
 */
export function bindDevice(context, token, { sessionId, userId }) {
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await acquireTransactionLock(transaction, `device:${token}`);
    const previousSession = await transaction.queryOne(sql`
      DELETE FROM sessions USING devices
      WHERE devices.token = ${token} AND sessions.id = devices.session_id
        AND sessions.id <> ${sessionId}
      RETURNING sessions.id`);
    await transaction.query(sql`
      INSERT INTO devices (session_id, token)
      SELECT id, ${token} FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
      ON CONFLICT (session_id) DO UPDATE SET token = excluded.token`);
    if (previousSession) {
      transaction.onCommit(() =>
        disconnectRoom(context, getSessionRoom(previousSession.id)),
      );
    }
  });
}

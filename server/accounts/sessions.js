import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@townbell/common/constants.js';

import { createBatcher } from '../platform/batching.js';
import { sql } from '../platform/database.js';
import { disconnectRoom, getUserRoom } from '../platform/sockets.js';
import { hashText } from './hashing.js';
import { USER_COLUMNS } from './users.js';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = 7 * DAY_MS;

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

function getExpiryTime(now) {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

/** Returns the new bearer token. Only its hash is stored. */
export async function createSession(database, userId, now) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.query(sql`
    INSERT INTO sessions (user_id, token_hash, created_at, expires_at)
    VALUES (${userId}, ${hashText(token)}, ${now}, ${getExpiryTime(now)})`);
  return token;
}

async function renewSessions(database, rows, now) {
  const expiresAt = getExpiryTime(now);
  const dueIds = rows
    .filter(row => expiresAt - row.expiresAt > RENEWAL_INTERVAL_MS)
    .map(row => row.sessionId);
  if (dueIds.length > 0) {
    await database.query(sql`
      UPDATE sessions SET expires_at = ${expiresAt}
      WHERE id IN (SELECT id FROM sessions WHERE id = ANY(${dueIds}) FOR NO KEY UPDATE SKIP LOCKED)`);
  }
}

async function loadSessions({ database, clock }, tokenHashes) {
  const now = clock.now();
  const rows = await database.query(sql`
    SELECT sessions.id AS session_id, token_hash, expires_at, ${USER_COLUMNS}
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ANY(${tokenHashes}) AND expires_at > ${now}
      AND users.suspended_at IS NULL AND users.deleted_at IS NULL`);
  await renewSessions(database, rows, now);

  const sessionsByHash = new Map(
    rows.map(({ sessionId, tokenHash, expiresAt, ...user }) => [
      tokenHash,
      { sessionId, user },
    ]),
  );
  return tokenHashes.map(tokenHash => sessionsByHash.get(tokenHash) ?? null);
}

/**
 * Returns `findSession(token)`, which resolves to `{ sessionId, user }` or null.
 * Concurrent lookups share one query. Nothing is cached, so revocation is immediate.
 */
export function createSessionFinder(context) {
  const loadSession = createBatcher(tokenHashes =>
    loadSessions(context, tokenHashes),
  );
  return token => loadSession(hashText(token));
}

export async function revokeSession(context, sessionId) {
  await context.database.query(
    sql`DELETE FROM sessions WHERE id = ${sessionId}`,
  );
  await disconnectRoom(context, getSessionRoom(sessionId));
}

export async function revokeUserSessions(context, transaction, userId) {
  await transaction.query(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
  transaction.onCommit(() => disconnectRoom(context, getUserRoom(userId)));
}

export async function deleteExpiredSessions({ database, clock }) {
  await database.query(
    sql`DELETE FROM sessions WHERE expires_at <= ${clock.now()}`,
  );
}

import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { hashText } from './hashing.js';

/** Selects the User shape that only its owner may read. */
export const USER_COLUMNS = sql`
  users.id, users.email, users.display_name, users.street, users.zip, users.state,
  users.district, users.visibility_default, users.role, users.is_onboarded, users.created_at`;

/** Returns the User for `email` with `suspendedAt`, and creates it if it is new. */
export function upsertUser(database, email, now) {
  return database.queryOne(sql`
    INSERT INTO users (auth_id, email, created_at)
    VALUES (${hashText(email)}, ${email}, ${now})
    ON CONFLICT (auth_id) DO UPDATE SET email = excluded.email
    RETURNING ${USER_COLUMNS}, suspended_at`);
}

/**
 * Locks the user's row until the commit. This serializes one user's writes and
 * keeps a request in progress from storing data after the account is deleted.
 */
export async function lockActiveUser(transaction, userId) {
  const user = await transaction.queryOne(sql`
    SELECT ${USER_COLUMNS} FROM users
    WHERE id = ${userId} AND deleted_at IS NULL AND suspended_at IS NULL
    FOR NO KEY UPDATE`);
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  return user;
}

export function requireDisplayName(user) {
  if (!user.displayName) {
    throw new ApiError('profile_incomplete', {
      fields: { displayName: 'Add your name first.' },
    });
  }
}

import { sql } from '../platform/database.js';
import { ApiError, OperatorError } from '../platform/errors.js';
import { acquireTransactionLock } from '../platform/locks.js';
import { upsertUser } from './users.js';

export function listActiveAdmins(database) {
  return database.query(sql`
    SELECT id FROM users
    WHERE role = 'admin' AND deleted_at IS NULL AND suspended_at IS NULL`);
}

/** Makes `email` an admin, and creates the account if it has never signed in. */
export function grantAdminRole({ database, clock }, email) {
  return database.runTransaction(async transaction => {
    const user = await upsertUser(transaction, email, clock.now());
    if (user.suspendedAt) {
      throw new OperatorError(`${email} is suspended and cannot be an admin.`);
    }
    await transaction.query(
      sql`UPDATE users SET role = 'admin' WHERE id = ${user.id}`,
    );
  });
}

/** Throws conflict with `message` if `userId` is the only active admin. */
export async function requireNotLastAdmin(transaction, userId, message) {
  // Without the lock, two admins who leave at once would each see the other.
  await acquireTransactionLock(transaction, 'admins');
  const admins = await listActiveAdmins(transaction);
  if (admins.length === 1 && admins[0].id === userId) {
    throw new ApiError('conflict', { message });
  }
}

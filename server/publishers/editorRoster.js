import { hashText } from '../accounts/hashing.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';

export function listEditors(database, publisherId) {
  return database.query(sql`
    SELECT users.id, users.display_name, users.email
    FROM publisher_editors JOIN users ON users.id = publisher_editors.user_id
    WHERE publisher_editors.publisher_id = ${publisherId}
    ORDER BY users.email`);
}

function syncUserRole(transaction, userId) {
  return transaction.query(sql`
    UPDATE users SET role = CASE
      WHEN EXISTS (SELECT FROM publisher_editors WHERE user_id = users.id) THEN 'editor'
      ELSE 'citizen'
    END
    WHERE id = ${userId} AND role <> 'admin'`);
}

/** Idempotent. The caller holds the user's row lock. */
export async function insertEditor(transaction, publisherId, userId) {
  await transaction.query(sql`
    INSERT INTO publisher_editors (publisher_id, user_id) VALUES (${publisherId}, ${userId})
    ON CONFLICT DO NOTHING`);
  await syncUserRole(transaction, userId);
}

async function lockEligibleUser(transaction, email) {
  const user = await transaction.queryOne(sql`
    SELECT id, suspended_at FROM users WHERE auth_id = ${hashText(email)} FOR NO KEY UPDATE`);
  if (!user) {
    throw new ApiError('invalid_input', {
      fields: {
        email: 'No account uses that address. Ask them to sign in once first.',
      },
    });
  }
  if (user.suspendedAt) {
    throw new ApiError('invalid_input', {
      fields: { email: 'That account is suspended.' },
    });
  }
  return user;
}

export function addEditor(database, publisherId, email) {
  return database.runTransaction(async transaction => {
    const publisher = await transaction.queryOne(sql`
      SELECT id FROM publishers WHERE id = ${publisherId} AND verified`);
    requireFound(publisher);
    const user = await lockEligibleUser(transaction, email);
    await insertEditor(transaction, publisherId, user.id);
  });
}

export function removeEditor(database, publisherId, userId) {
  return database.runTransaction(async transaction => {
    // Serializes role changes, so that each one sees the others' rows.
    await transaction.query(
      sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
    );
    await transaction.query(sql`
      DELETE FROM publisher_editors WHERE publisher_id = ${publisherId} AND user_id = ${userId}`);
    await syncUserRole(transaction, userId);
  });
}

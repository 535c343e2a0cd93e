import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';

export async function isEditor(database, userId, publisherId) {
  const row = await database.queryOne(sql`
    SELECT FROM publisher_editors
    WHERE publisher_id = ${publisherId} AND user_id = ${userId}`);
  return row !== null;
}

/** Every editor request passes through here; the user's role is never enough. */
export async function requireEditor(database, userId, publisherId) {
  if (!(await isEditor(database, userId, publisherId))) {
    throw new ApiError('forbidden');
  }
}

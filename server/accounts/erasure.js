import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { requireNotLastAdmin } from './admins.js';
import { revokeUserSessions } from './sessions.js';

/** Leaves a row with no personal data. Throws conflict for the last admin. */
export async function eraseAccountData(context, transaction, userId) {
  await requireNotLastAdmin(
    transaction,
    userId,
    "You are the only admin, so this account can't be deleted until there is another.",
  );

  await revokeUserSessions(context, transaction, userId);
  await transaction.query(sql`
    DELETE FROM sign_in_codes WHERE auth_id = (SELECT auth_id FROM users WHERE id = ${userId})`);
  await transaction.query(sql`
    UPDATE users
    SET auth_id = NULL, email = NULL, display_name = NULL, street = NULL, zip = NULL,
      state = NULL, district = NULL, is_district_manual = false, role = 'citizen',
      visibility_default = 'private', deleted_at = ${context.clock.now()}
    WHERE id = ${userId}`);
  transaction.onCommit(() =>
    context.announcer.announce(ANNOUNCEMENTS.userChanged, { userId }),
  );
}

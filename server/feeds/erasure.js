import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { findAuthors } from './authors.js';

/**
 * Takes the user's rows off open screens after the commit. Their audience is
 * read here because the erasures that follow delete what defines it.
 */
export async function eraseFeedData({ announcer }, transaction, userId) {
  const [author] = await findAuthors(transaction, [userId]);
  transaction.onCommit(() =>
    announcer.announce(ANNOUNCEMENTS.authorErased, author),
  );
}

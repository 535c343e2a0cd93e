// Each finder resolves to `{ audience, removal }` or `{ audience, staleFeed }`
// entries. Only findRowRemovals names a row; the others are sent whether or not
// a matching row exists, so they reveal none.
import { ACTIVITY_FEEDS } from '@townbell/common/feeds/ordering.js';

import { sql } from '../../platform/database.js';
import { buildActivityView } from '../activityViews.js';
import { IS_LISTED_ACTION, IS_LISTED_EVENT } from '../audience.js';
import { findAuthors } from '../authors.js';
import { EVERYONE } from './audienceIndex.js';
import {
  collectIds,
  findCancelledRsvps,
  findNarrowedRows,
} from './changedRows.js';

/**
 * Limits the current `audience` to those who, by one of the `snapshots`, saw the row
 * when it was hidden. A viewer who was befriended or unblocked since then never did.
 */
function excludeLaterViewers({ audience, snapshots }) {
  const wasFriend = id =>
    snapshots.some(({ friendIds }) => friendIds.includes(id));
  const wasAlwaysBlocked = id =>
    snapshots.every(({ blockedIds }) => blockedIds.includes(id));
  if (audience.onlyUserIds) {
    return { onlyUserIds: audience.onlyUserIds.filter(wasFriend) };
  }
  const blockedIds = snapshots[0].blockedIds.filter(wasAlwaysBlocked);
  return { exceptUserIds: [...audience.exceptUserIds, ...blockedIds] };
}

async function findRowRemovals(database, changes) {
  const buildEntries = (feed, rows) =>
    rows.map(row => ({
      audience: excludeLaterViewers(row),
      removal: {
        feed,
        match: { id: row.activityId },
        replacement: row.id ? buildActivityView(row) : undefined,
      },
    }));
  return [
    ...buildEntries(
      'community',
      await findNarrowedRows(database, 'community', changes),
    ),
    ...buildEntries(
      'friends',
      await findNarrowedRows(database, 'friends', changes),
    ),
    ...buildEntries('friends', await findCancelledRsvps(database, changes)),
  ];
}

// Accepting, unfriending, blocking and unblocking all send the same frame: a
// removal, by user or by row, would tell a blocked person who blocked them.
function listRelationshipReloads(changes) {
  const userIds = changes.flatMap(change => change.userIds ?? []);
  return userIds.flatMap(userId =>
    ACTIVITY_FEEDS.map(feed => ({
      audience: { onlyUserIds: [userId] },
      staleFeed: feed,
    })),
  );
}

function buildAuthorRemovals(author) {
  const match = { userId: author.userId };
  const entries = [
    { audience: author.friendsAudience, removal: { feed: 'friends', match } },
  ];
  if (author.wasInCommunity) {
    entries.push({
      audience: author.communityAudience,
      removal: { feed: 'community', match },
    });
  }
  return entries;
}

async function findAuthorRemovals(database, changes) {
  const authors = await findAuthors(database, collectIds(changes, 'authorId'));
  const erasedAuthors = changes.flatMap(change => change.erasedAuthor ?? []);
  return [
    ...erasedAuthors.flatMap(buildAuthorRemovals),
    ...authors.flatMap(author =>
      author.isSuspended
        ? buildAuthorRemovals(author)
        : // The default visibility, which decides for RSVPs, may have changed.
          { audience: author.friendsAudience, staleFeed: 'friends' },
    ),
  ];
}

async function findSubjectRemovals(database, changes) {
  const rows = await database.query(sql`
    SELECT json_build_object('actionId', id) AS match FROM actions
    WHERE id = ANY(${collectIds(changes, 'actionId')})
      AND NOT ${IS_LISTED_ACTION} AND published_at IS NOT NULL
    UNION ALL
    SELECT json_build_object('eventId', id) FROM events
    WHERE id = ANY(${collectIds(changes, 'eventId')}) AND NOT ${IS_LISTED_EVENT}`);
  return rows.flatMap(({ match }) =>
    (match.eventId ? ['friends'] : [...ACTIVITY_FEEDS, 'for-you']).map(
      feed => ({
        audience: EVERYONE,
        removal: { feed, match },
      }),
    ),
  );
}

export async function findRemovals(database, changes) {
  const entries = await Promise.all([
    findRowRemovals(database, changes),
    findAuthorRemovals(database, changes),
    findSubjectRemovals(database, changes),
  ]);
  return [...entries.flat(), ...listRelationshipReloads(changes)];
}

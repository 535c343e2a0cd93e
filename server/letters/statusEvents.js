import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { getUserRoom } from '../platform/sockets.js';

export function announceLetterChange(
  { announcer },
  transaction,
  { userId, completionId },
) {
  transaction.onCommit(() =>
    announcer.announce(ANNOUNCEMENTS.letterChanged, { userId, completionId }),
  );
}

/** Emits letter:changed to the senders who are connected to this process. */
export function startStatusEvents({ announcer, database, io }) {
  announcer.subscribe(ANNOUNCEMENTS.letterChanged, async changes => {
    const completionIds = changes
      .filter(({ userId }) => io.sockets.adapter.rooms.has(getUserRoom(userId)))
      .map(({ completionId }) => completionId);
    if (completionIds.length === 0) {
      return;
    }
    const rows = await database.query(sql`
      SELECT user_id, id AS completion_id, action_id, outcome AS status
      FROM completions WHERE id = ANY(${completionIds})`);
    rows.forEach(({ userId, ...payload }) =>
      io.local
        .to(getUserRoom(userId))
        .emit(SERVER_EVENTS.letterChanged, payload),
    );
  });
}

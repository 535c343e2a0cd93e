import { SECOND_MS } from '@townbell/common/constants.js';

import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { startInterval } from '../platform/intervals.js';
import { enqueueJob } from '../platform/jobs.js';
import { recordActedStage } from './funnel.js';

function enqueueRecount(database) {
  const taskName = 'recountActedStage';
  return enqueueJob(database, taskName, {}, { key: taskName });
}

function listUncountedUsers(transaction, { messageId, actionId }) {
  return transaction.query(sql`
    SELECT user_id, action_id FROM (
      SELECT user_id FROM funnel_entries WHERE message_id = ${messageId} AND stage = 'opened'
      EXCEPT
      SELECT user_id FROM funnel_entries WHERE message_id = ${messageId} AND stage = 'acted'
    ) AS opened_users
    JOIN participants USING (user_id)
    WHERE action_id = ${actionId}`);
}

/** Counts every user who opened a push and completed its action, but was missed. */
export async function recountActedStage(context) {
  const { database } = context;
  const messages = await database.query(sql`
    SELECT id AS message_id, action_id FROM push_messages
    WHERE action_id IS NOT NULL AND fanned_out_at IS NOT NULL AND NOT is_purged`);
  for (const message of messages) {
    // A large recount would outlast the shutdown's timeout.
    if (context.isStopping) {
      await enqueueRecount(database);
      return;
    }
    await database.runBulkTransaction(async transaction =>
      recordActedStage(
        transaction,
        await listUncountedUsers(transaction, message),
      ),
    );
  }
}

/**
 * Counts announced completions in the funnel, and queues a recount when an
 * announcement may have been lost. Returns a stop function.
 */
export function startActedStageUpdates(context) {
  const { announcer, database, logger, resync } = context;
  let lossCount = 0;
  let handledLossCount = 0;

  announcer.subscribe(ANNOUNCEMENTS.completionChanged, async completions => {
    try {
      await recordActedStage(database, completions);
    } catch (error) {
      lossCount += 1;
      throw error;
    }
  });
  resync.subscribe(() => {
    lossCount += 1;
  });

  // A loss often means that the database is unreachable, so this runs until it succeeds.
  async function enqueueRecountAfterLoss() {
    const currentLossCount = lossCount;
    if (currentLossCount > handledLossCount) {
      await enqueueRecount(database);
      handledLossCount = currentLossCount;
    }
  }

  return startInterval(
    { name: 'funnel recount', intervalMs: SECOND_MS, logger },
    enqueueRecountAfterLoss,
  );
}

import { HISTORY_LINK } from '@townbell/common/links.js';
import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import {
  insertBatches,
  listBatchIds,
  listBatchUserIds,
  MAX_BATCH_SIZE,
} from '../../../server/push/batches.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { setUpTestServer } from '../../support/testServer.js';

const RECIPIENT_COUNTS = fc.integer({ min: 0, max: 4 * MAX_BATCH_SIZE });
const PROPERTY_OPTIONS = {
  numRuns: 10,
  examples: [[0], [1], [MAX_BATCH_SIZE], [MAX_BATCH_SIZE + 1]],
};

const server = setUpTestServer();

function selectRecipients(recipientCount) {
  return sql`
    SELECT md5(number::text)::uuid AS user_id FROM generate_series(1, ${recipientCount}) AS number`;
}

/** Returns the user ids of each batch, in sending order. */
async function splitRecipients(recipientCount) {
  const { database, clock } = server;
  const message = await insertRow(database, 'push_messages', {
    title: 'Event cancelled',
    body: 'The rally will not take place.',
    url: HISTORY_LINK,
    createdAt: clock.now(),
  });
  await insertBatches(database, message.id, selectRecipients(recipientCount));
  const batchIds = await listBatchIds(database, message.id);
  return Promise.all(
    batchIds.map(batchId => listBatchUserIds(database, batchId)),
  );
}

test('the batches hold each recipient once, in ascending order', () =>
  fc.assert(
    fc.asyncProperty(RECIPIENT_COUNTS, async recipientCount => {
      const recipients = await server.database.query(
        selectRecipients(recipientCount),
      );

      const batches = await splitRecipients(recipientCount);

      expect(batches.flat()).toEqual(recipients.map(row => row.userId).sort());
    }),
    PROPERTY_OPTIONS,
  ));

test('the recipients are spread evenly over the fewest batches', () =>
  fc.assert(
    fc.asyncProperty(RECIPIENT_COUNTS, async recipientCount => {
      const batchCount = Math.ceil(recipientCount / MAX_BATCH_SIZE);

      const batches = await splitRecipients(recipientCount);

      expect(
        batches.map(
          userIds => Math.abs(userIds.length - recipientCount / batchCount) < 1,
        ),
      ).toEqual(Array(batchCount).fill(true));
    }),
    PROPERTY_OPTIONS,
  ));

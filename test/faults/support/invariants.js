import { MAX_LETTERS_PER_HOUR } from '@townbell/common/letters.js';
import { DAILY_PUSH_CAP } from '@townbell/common/push.js';

import { sql } from '../../../server/platform/database.js';
import {
  readCounters,
  recountCompletions,
} from '../../support/fixtures/completions.js';
import { LETTER_BODY } from '../../support/fixtures/letters.js';

async function queryIds(database, statement) {
  return new Set((await database.query(statement)).map(row => row.id));
}

function getKeysSetToTrue(map) {
  return new Set([...map.keys()].filter(key => map.get(key)));
}

/** The stored rows are exactly the acknowledged ones: none lost, none doubled. */
export async function expectAcknowledgedWrites({ database, load, records }) {
  const { writes } = load;
  expect({
    completions: await queryIds(
      database,
      sql`SELECT id FROM completions WHERE method IN ('petition', 'call')`,
    ),
    letters: await queryIds(database, sql`SELECT id FROM outbound_messages`),
    publishedActions: await queryIds(
      database,
      sql`SELECT action_id AS id FROM push_messages WHERE action_id IS NOT NULL`,
    ),
    rsvps: await queryIds(
      database,
      sql`SELECT user_id AS id FROM rsvps WHERE status <> 'cancelled'`,
    ),
    follows: await queryIds(
      database,
      sql`SELECT user_id AS id FROM follows WHERE publisher_id = ${records.publisher.id}`,
    ),
  }).toEqual({
    completions: new Set(writes.completionIds),
    letters: new Set(writes.letterIds),
    publishedActions: new Set(writes.publishedActions.map(({ id }) => id)),
    rsvps: getKeysSetToTrue(writes.hasRsvpByUserId),
    follows: getKeysSetToTrue(writes.isFollowingByUserId),
  });
}

export async function expectExactCounters({ database, records }) {
  for (const action of records.actions) {
    expect(await readCounters(database, action)).toEqual(
      await recountCompletions(database, action),
    );
  }
  expect(
    await database.queryOne(
      sql`SELECT going_count, waitlist_count FROM events`,
    ),
  ).toEqual(
    await database.queryOne(sql`
      SELECT count(*) FILTER (WHERE status = 'going') AS going_count,
        count(*) FILTER (WHERE status = 'waitlist') AS waitlist_count
      FROM rsvps`),
  );
  expect(
    await database.query(sql`
      SELECT id FROM publishers
      WHERE follower_count <> (SELECT count(*) FROM follows WHERE publisher_id = publishers.id)`),
  ).toEqual([]);
}

export async function expectCapsRespected({ database, records }) {
  const { letterCount, goingCount } = await database.queryOne(sql`
    SELECT (SELECT count(*) FROM outbound_messages GROUP BY user_id ORDER BY 1 DESC LIMIT 1) AS letter_count,
      (SELECT count(*) FROM rsvps WHERE status = 'going') AS going_count`);
  expect(letterCount).toBeLessThanOrEqual(MAX_LETTERS_PER_HOUR);
  expect(goingCount).toBeLessThanOrEqual(records.event.capacity);
}

/** Every follower has one inbox row for each publish, up to the cap. */
export async function expectCompleteFanOuts({ database, load, records }) {
  for (const publisher of records.alertPublishers) {
    const publishCount = load.writes.publishedActions.filter(
      action => action.publisherId === publisher.id,
    ).length;
    const rows = await database.query(sql`
      SELECT (
        SELECT count(*) FROM notifications JOIN push_messages ON push_messages.id = message_id
        WHERE user_id = follows.user_id AND publisher_id = follows.publisher_id
      ) AS push_count
      FROM follows WHERE publisher_id = ${publisher.id}`);
    expect(new Set(rows.map(row => row.pushCount))).toEqual(
      new Set([Math.min(publishCount, DAILY_PUSH_CAP)]),
    );
  }
}

/** The SMTP servers accepted every letter once, and each of `duplicateIds` once more. */
export async function expectLettersSent(
  { database, load, nodes },
  duplicateIds,
) {
  expect(nodes.flatMap(node => node.smtp.acceptedIds).sort()).toEqual(
    [...load.writes.letterIds, ...duplicateIds].sort(),
  );
  expect(
    await database.query(sql`SELECT DISTINCT status FROM outbound_messages`),
  ).toEqual([{ status: 'sent' }]);
}

/** No process printed a token, an address, a letter, or the id of a user or action. */
export function expectLogsWithoutPersonalData({ nodes, records }) {
  const output = nodes.map(node => node.process.readOutput()).join('');
  const personalValues = [
    LETTER_BODY,
    ...records.users.flatMap(({ id, token, email }) => [id, token, email]),
    ...records.actions.map(action => action.id),
  ];
  expect(personalValues.filter(value => output.includes(value))).toEqual([]);
}

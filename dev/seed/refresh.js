import { addMilliseconds } from 'date-fns/addMilliseconds';

import { sql } from '../../server/platform/database.js';
import { ACTION_DEFINITIONS } from './actions.js';
import { EVENTS } from './content/events.js';
import { getEventTimes } from './events.js';
import { GENERATED_EMAIL_PATTERN } from './users.js';

// A closed action keeps its activity, which must precede its deadline.
const SEEDED_PARTICIPANT_IDS = sql`
  SELECT participants.id FROM participants
  JOIN users ON users.id = participants.user_id
  JOIN actions ON actions.id = participants.action_id
  WHERE users.email LIKE ${GENERATED_EMAIL_PATTERN} AND actions.state = 'published'`;

async function renewPassedDeadlines(transaction, now) {
  const definitions = Object.values(ACTION_DEFINITIONS).filter(
    definition => definition.deadlineOffsetMs > 0,
  );
  for (const { title, deadlineOffsetMs } of definitions) {
    await transaction.query(sql`
      UPDATE actions SET deadline = ${addMilliseconds(now, deadlineOffsetMs)}
      WHERE title = ${title} AND state = 'published' AND deadline <= ${now}`);
  }
}

async function reschedulePastEvents(transaction, now) {
  for (const definition of EVENTS) {
    const { startsAt, endsAt } = getEventTimes(now, definition);
    await transaction.query(sql`
      UPDATE events SET starts_at = ${startsAt}, ends_at = ${endsAt}
      WHERE title = ${definition.title} AND status IN ('draft', 'published') AND ends_at <= ${now}`);
  }
}

/** Moves the generated users' activity forward, so that the latest is at `now`. */
async function shiftActivity(transaction, now) {
  const { latestTime } = await transaction.queryOne(sql`
    SELECT max(greatest(created_at, friends_shown_at, public_shown_at)) AS latest_time FROM completions
    WHERE participant_id IN (${SEEDED_PARTICIPANT_IDS})`);
  if (latestTime === null) {
    return;
  }
  const offset = sql`${now - latestTime} * interval '1 millisecond'`;
  await transaction.query(sql`
    UPDATE participants SET created_at = created_at + ${offset}
    WHERE id IN (${SEEDED_PARTICIPANT_IDS})`);
  await transaction.query(sql`
    UPDATE completions
    SET created_at = created_at + ${offset}, occurred_at = occurred_at + ${offset},
      friends_shown_at = friends_shown_at + ${offset}, public_shown_at = public_shown_at + ${offset}
    WHERE participant_id IN (${SEEDED_PARTICIPANT_IDS})`);
}

/** Brings the seed's times up to date. What was done in the preview is left as it is. */
export function refreshSeed({ database, clock }) {
  const now = clock.now();
  return database.runTransaction(async transaction => {
    await renewPassedDeadlines(transaction, now);
    await reschedulePastEvents(transaction, now);
    await shiftActivity(transaction, now);
  });
}

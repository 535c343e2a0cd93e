import { getActionState } from '@townbell/common/actionState.js';
import { listUnusedFields } from '@townbell/common/schemas/actions.js';

import { sql } from '../platform/database.js';
import { requireFound } from '../platform/errors.js';
import { requireEditor } from '../publishers/editors.js';
import { acquireActionLock } from './actionLocks.js';
import { ACTION_COLUMNS } from './actionViews.js';

const CONTENT_COLUMNS = sql`
  title, body, talking_points, methods, target_mode, chamber, target_official_ids, script,
  email_subject, letter_template, tweet_text, donate_url, petition_text, petition_goal, deadline`;

function listContentValues(content) {
  return sql`
    ${content.title}, ${content.body}, ${content.talkingPoints}, ${content.methods},
    ${content.targetMode}, ${content.chamber}, ${content.targetOfficialIds}, ${content.script},
    ${content.emailSubject}, ${content.letterTemplate}, ${content.tweetText},
    ${content.donateUrl}, ${content.petitionText}, ${content.petitionGoal}, ${content.deadline}`;
}

/** Returns the new draft's id. */
export async function insertDraft(database, content, now) {
  const { id } = await database.queryOne(sql`
    INSERT INTO actions (publisher_id, created_at, ${CONTENT_COLUMNS})
    VALUES (${content.publisherId}, ${now}, ${listContentValues(content)})
    RETURNING id`);
  return id;
}

export function updateContent(transaction, action) {
  return transaction.query(sql`
    UPDATE actions SET (${CONTENT_COLUMNS}) = (${listContentValues(action)})
    WHERE id = ${action.id}`);
}

/** The fields of methods that are not offered are unchecked, so readers must not get them. */
export function updatePublicContent(transaction, action) {
  const nullEntries = listUnusedFields(action.methods).map(field => [
    field,
    null,
  ]);
  return updateContent(transaction, {
    ...action,
    ...Object.fromEntries(nullEntries),
  });
}

/** Locks the action for one of its editors and returns it with `state` as of now. */
export async function lockOwnAction({ clock }, transaction, userId, actionId) {
  const owner = await transaction.queryOne(
    sql`SELECT publisher_id FROM actions WHERE id = ${actionId}`,
  );
  await requireEditor(transaction, userId, requireFound(owner).publisherId);
  await acquireActionLock(transaction, actionId);
  // FOR UPDATE would also wait for every insert with a foreign key to this row.
  const action = await transaction.queryOne(sql`
    SELECT ${ACTION_COLUMNS} FROM actions WHERE id = ${actionId} FOR NO KEY UPDATE`);
  return {
    ...action,
    state: getActionState(requireFound(action), clock.now()),
  };
}

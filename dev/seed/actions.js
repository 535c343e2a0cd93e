import { randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { sql } from '../../server/platform/database.js';
import { seedCompletions } from './completions.js';
import { CONTACT_ACTIONS } from './content/contactActions.js';
import { SUPPORT_ACTIONS } from './content/supportActions.js';
import { insertRows } from './insertRows.js';

export const ACTION_DEFINITIONS = { ...CONTACT_ACTIONS, ...SUPPORT_ACTIONS };

/**
 * Besides an action's columns, a definition has:
 * - publisherKey, targetOfficialKeys: keys of PUBLISHERS and HOME_OFFICIALS
 * - ageMs, deadlineOffsetMs: times relative to seeding
 * - participationRate: the fraction of users who have acted
 * - citizenMethod: how the citizen login has acted, if at all
 */
async function seedAction(seedContext, seeded, definition) {
  const { transaction, random, now } = seedContext;
  const {
    publisherKey,
    targetOfficialKeys = [],
    ageMs,
    deadlineOffsetMs,
    participationRate = 0,
    citizenMethod,
    state = 'published',
    ...content
  } = definition;
  const createdAt = subMilliseconds(now, ageMs);
  const action = {
    id: randomUUID(),
    publisherId: seeded.publisherIdByKey[publisherKey],
    targetMode: targetOfficialKeys.length > 0 ? 'specific' : 'my_officials',
    targetOfficialIds: targetOfficialKeys.map(
      key => seeded.officialByKey[key].id,
    ),
    chamber: 'both',
    deadline: deadlineOffsetMs ? addMilliseconds(now, deadlineOffsetMs) : null,
    // Only a published action accepts completions; the final state is set below.
    state: state === 'draft' ? 'draft' : 'published',
    createdAt,
    publishedAt: state === 'draft' ? null : createdAt,
    ...content,
  };
  const participants = seeded.users
    .filter(() => random.drawBoolean(participationRate))
    .map(user => ({ user, method: random.drawItem(action.methods) }));
  if (citizenMethod) {
    participants.push({
      user: seeded.loginByRole.citizen,
      method: citizenMethod,
    });
  }

  await insertRows(transaction, 'actions', [action]);
  for (const { user, method } of participants) {
    await seedCompletions(seedContext, {
      action,
      user,
      method,
      officials: seeded.officials,
    });
  }
  await transaction.query(
    sql`UPDATE actions SET state = ${state} WHERE id = ${action.id}`,
  );
  return action;
}

/** Seeds the actions with their completions, and returns them by key. */
export async function seedActions(seedContext, seeded) {
  const actionByKey = {};
  for (const [key, definition] of Object.entries(ACTION_DEFINITIONS)) {
    actionByKey[key] = await seedAction(seedContext, seeded, definition);
  }
  return actionByKey;
}

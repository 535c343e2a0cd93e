import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { insertEditor } from '../../server/publishers/editorRoster.js';
import { PUBLISHERS } from './content/publishers.js';
import { insertRows } from './insertRows.js';
import { ACCOUNT_AGE_DAYS } from './users.js';

const NOTIFY_PROBABILITY = 0.85;

async function seedPublisher(
  { transaction, random, now },
  { officialByKey, loginByRole, users },
  {
    officialKey,
    followRate,
    isFollowedByCitizen,
    isEditedByEditor,
    ...content
  },
) {
  const id = randomUUID();
  const createdAt = subDays(now, ACCOUNT_AGE_DAYS);
  const follows = users
    .filter(() => random.drawBoolean(followRate))
    .map(user => ({
      userId: user.id,
      notify: random.drawBoolean(NOTIFY_PROBABILITY),
    }));
  if (isFollowedByCitizen) {
    follows.push({ userId: loginByRole.citizen.id, notify: true });
  }
  const editor = isEditedByEditor ? loginByRole.editor : random.drawItem(users);

  await insertRows(transaction, 'publishers', [
    {
      ...content,
      id,
      verified: true,
      officialId: officialByKey[officialKey]?.id,
      followerCount: follows.length,
      mutedCount: follows.filter(follow => !follow.notify).length,
      createdAt,
    },
  ]);
  await insertRows(
    transaction,
    'follows',
    follows.map(follow => ({ ...follow, publisherId: id, createdAt })),
  );
  await insertEditor(transaction, id, editor.id);
  return id;
}

/** Returns the publishers' ids by the keys of PUBLISHERS. */
export async function seedPublishers(seedContext, seeded) {
  const publisherIdByKey = {};
  for (const [key, definition] of Object.entries(PUBLISHERS)) {
    publisherIdByKey[key] = await seedPublisher(
      seedContext,
      seeded,
      definition,
    );
  }
  return publisherIdByKey;
}

import { randomUUID } from 'node:crypto';

import { CONTACT_METHODS } from '@townbell/common/constants.js';
import {
  buildLetterDraft,
  composeLetter,
  LETTER_METHODS,
} from '@townbell/common/letters.js';
import { getFaxNumber, isReachable } from '@townbell/common/officials.js';
import { resolveTargets } from '@townbell/common/targets.js';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { insertCompletionRows } from '../../server/completions/completionRows.js';
import { insertRows } from './insertRows.js';

const OUTCOMES_BY_METHOD = {
  call: ['done', 'done', 'done', 'voicemail', 'voicemail', 'no_answer'],
  email: ['sent'],
  fax: ['sent'],
  tweet: ['self_reported'],
  petition: ['done'],
  donate: ['self_reported'],
};

/** Returns a time at which `action` was open. Squaring favors recent times. */
function drawCompletionTime({ random, now }, action) {
  const endTime = min([now, action.deadline ?? now]);
  const openDurationMs = endTime - action.publishedAt;
  return subMilliseconds(
    endTime,
    Math.ceil(openDurationMs * random.drawFraction() ** 2),
  );
}

function buildSentMessage({ completion, action, user, official, time }) {
  const { subject, body } = buildLetterDraft(action, { user, official });
  const isEmail = completion.method === 'email';
  return {
    completionId: completion.id,
    userId: user.id,
    channel: completion.method,
    toOfficialId: official.id,
    toAddress: isEmail ? official.email : getFaxNumber(official),
    senderName: user.displayName,
    subject: isEmail ? subject : null,
    body: composeLetter(body, { user, official }),
    status: 'sent',
    attempts: 1,
    createdAt: time,
    sentAt: time,
  };
}

/** Records that `user` used `method`, once for each target that it can reach. */
export async function seedCompletions(
  seedContext,
  { action, user, method, officials },
) {
  const { transaction, random } = seedContext;
  const time = drawCompletionTime(seedContext, action);
  const targets = CONTACT_METHODS.includes(method)
    ? resolveTargets(action, officials, user).filter(official =>
        isReachable(official, method),
      )
    : [null];
  const signature =
    method === 'petition' ? { name: user.displayName, zip: user.zip } : {};

  for (const official of targets) {
    const completion = {
      id: randomUUID(),
      userId: user.id,
      actionId: action.id,
      method,
      officialId: official?.id,
      outcome: random.drawItem(OUTCOMES_BY_METHOD[method]),
      visibility: user.visibilityDefault,
      ...signature,
    };
    await insertCompletionRows(transaction, [completion], time);
    if (LETTER_METHODS.includes(method)) {
      await insertRows(transaction, 'outbound_messages', [
        buildSentMessage({ completion, action, user, official, time }),
      ]);
    }
  }
}

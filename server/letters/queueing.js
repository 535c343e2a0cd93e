import { randomUUID } from 'node:crypto';

import { composeLetter, fillMarkers } from '@townbell/common/letters.js';
import { getFaxNumber } from '@townbell/common/officials.js';
import { fillTemplate } from '@townbell/common/placeholders.js';

import { lockActiveUser } from '../accounts/users.js';
import {
  insertCompletion,
  setCompletionOutcomes,
  updateCompletions,
} from '../completions/completionWrites.js';
import { requireEligibleTargets } from '../completions/eligibility.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { enqueueAttempt } from './attempts.js';
import {
  requireSignOffFields,
  validateLetterContent,
} from './contentChecks.js';
import { enforceHourlyCap } from './hourlyCap.js';
import { findLetter, listRequestLetters } from './letterViews.js';
import { announceLetterChange } from './statusEvents.js';

function requireRecipients(context, transaction, user, request) {
  if (request.method === 'fax' && !context.settings.faxAddress) {
    throw new ApiError('invalid_input', {
      fields: { method: "Faxing isn't available right now." },
    });
  }
  // Waiting for a second connection inside a transaction can exhaust the pool.
  return requireEligibleTargets(
    { ...context, database: transaction },
    user,
    request,
  );
}

function buildSubject({ method, subject }, { action, user, official }) {
  if (subject) {
    return fillMarkers(subject, { user, official });
  }
  return method === 'email'
    ? fillTemplate(action.emailSubject, { user, official })
    : null;
}

/** Returns the id of a queued completion: the one that failed before, or a new one. */
async function queueCompletion(context, transaction, completion) {
  const { userId, actionId, method, officialId, visibility } = completion;
  const failedCompletion = await transaction.queryOne(sql`
    SELECT id FROM completions
    WHERE user_id = ${userId} AND action_id = ${actionId} AND method = ${method}
      AND official_id = ${officialId} AND outcome = 'failed'`);
  const id = failedCompletion?.id ?? randomUUID();
  if (failedCompletion) {
    await setCompletionOutcomes(context, transaction, [id], 'queued');
    await updateCompletions(context, transaction, sql`id = ${id}`, {
      visibility,
    });
  } else {
    await insertCompletion(context, transaction, {
      ...completion,
      id,
      outcome: 'queued',
    });
  }
  return id;
}

async function queueMessage(context, transaction, message) {
  const { channel, official } = message;
  const address = channel === 'fax' ? getFaxNumber(official) : official.email;
  const firstAttempt = await transaction.queryOne(sql`
    INSERT INTO outbound_messages (
      completion_id, user_id, request_id, channel, to_official_id, to_address,
      sender_name, subject, body, created_at)
    VALUES (
      ${message.completionId}, ${message.userId}, ${message.requestId}, ${channel}, ${official.id}, ${address},
      ${message.senderName}, ${message.subject}, ${message.body}, ${context.clock.now()})
    RETURNING id AS message_id, attempts`);
  await enqueueAttempt(transaction, firstAttempt);
  announceLetterChange(context, transaction, message);
}

/**
 * Queues one Letter per official, for all or none, and returns them. A repeated
 * `request.id` returns the Letters of the first request.
 */
export function queueLetters(context, userId, request) {
  const { id: requestId, actionId, method, visibility } = request;

  return context.database.runTransaction(async transaction => {
    const user = await lockActiveUser(transaction, userId);
    const listLetters = () =>
      listRequestLetters(transaction, { userId, requestId });
    const earlierLetters = await listLetters();
    if (earlierLetters.length > 0) {
      return earlierLetters;
    }

    requireSignOffFields(user);
    const { action, officials } = await requireRecipients(
      context,
      transaction,
      user,
      request,
    );
    validateLetterContent({ ...request, user, officials });
    await enforceHourlyCap(context, transaction, userId, officials.length);

    for (const official of officials) {
      const completionId = await queueCompletion(context, transaction, {
        userId,
        actionId,
        method,
        officialId: official.id,
        visibility,
      });
      await queueMessage(context, transaction, {
        completionId,
        userId,
        requestId,
        channel: method,
        official,
        senderName: user.displayName,
        subject: buildSubject(request, { action, user, official }),
        body: composeLetter(request.body, { user, official }),
      });
    }
    return listLetters();
  });
}

/**
 * Queues the text of a failed Letter again, to the official's current address.
 * Returns the Letter, and changes nothing if it is queued or sent.
 */
export function retryLetter(context, { userId, completionId }) {
  return context.database.runTransaction(async transaction => {
    const user = await lockActiveUser(transaction, userId);
    const letter = requireFound(
      await findLetter(transaction, { userId, completionId }),
    );
    if (letter.status !== 'failed') {
      return letter;
    }

    const { officials } = await requireRecipients(context, transaction, user, {
      actionId: letter.actionId,
      method: letter.channel,
      officialIds: [letter.toOfficialId],
    });
    await enforceHourlyCap(context, transaction, userId, officials.length);
    await setCompletionOutcomes(context, transaction, [completionId], 'queued');
    await queueMessage(context, transaction, {
      ...letter,
      userId,
      requestId: null,
      official: officials[0],
    });
    return findLetter(transaction, { userId, completionId });
  });
}

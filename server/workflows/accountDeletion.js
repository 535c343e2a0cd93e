import { eraseAccountData } from '../accounts/erasure.js';
import { lockActiveUser } from '../accounts/users.js';
import { eraseCompletionData } from '../completions/erasure.js';
import { eraseEventData } from '../events/erasure.js';
import { eraseFeedData } from '../feeds/erasure.js';
import { eraseFriendData } from '../friends/erasure.js';
import { eraseLetterData } from '../letters/erasure.js';
import { eraseModerationData } from '../moderation/erasure.js';
import { acquireModerationLock } from '../moderation/resolution.js';
import { erasePublisherData } from '../publishers/erasure.js';
import { erasePushData } from '../push/erasure.js';

// Latest feature first: each step may read rows that a following step deletes.
const ERASURE_STEPS = [
  eraseModerationData,
  eraseFeedData,
  eraseLetterData,
  eraseCompletionData,
  eraseEventData,
  erasePushData,
  eraseFriendData,
  erasePublisherData,
  eraseAccountData,
];

/** Erases everything personal about the user, or nothing if any step throws. */
export function deleteAccount(context, userId) {
  return context.database.runTransaction(async transaction => {
    await acquireModerationLock(transaction);
    await lockActiveUser(transaction, userId);
    for (const eraseData of ERASURE_STEPS) {
      await eraseData(context, transaction, userId);
    }
  });
}

import DataLoader from 'dataloader';

import { lockActiveUser } from '../accounts/users.js';
import { isDataError } from '../platform/databaseErrors.js';
import { ApiError } from '../platform/errors.js';
import {
  announceCompletionRows,
  convertToCompletion,
  insertCompletionRows,
} from './completionRows.js';
import { insertCompletion } from './completionWrites.js';
import { applyRedial, findPreviousResult } from './repeats.js';
import { buildCompletion, loadSubmissionRows } from './submissions.js';

const MAX_BATCH_SIZE = 200;

function buildEligibleCompletions(submissions, rows, now) {
  return submissions.flatMap(submission => {
    try {
      return [buildCompletion(submission, rows, now)];
    } catch (error) {
      if (error instanceof ApiError) {
        return [];
      }
      throw error;
    }
  });
}

// One rejected row fails the whole statement, so each row is then tried alone.
async function insertUnlessRejected(database, completions, now) {
  try {
    return await insertCompletionRows(database, completions, now);
  } catch (error) {
    if (isDataError(error)) {
      return [];
    }
    throw error;
  }
}

/** Returns, for each of `submissions`, its new Completion or null if none was inserted. */
async function recordBatch(context, submissions) {
  const { database, clock } = context;
  const rows = await loadSubmissionRows(database, submissions);
  const now = clock.now();
  const completions = buildEligibleCompletions(submissions, rows, now);
  const insertedRows = await insertUnlessRejected(database, completions, now);
  announceCompletionRows(context, insertedRows);

  const rowsByUserId = new Map(insertedRows.map(row => [row.userId, row]));
  return submissions.map(({ user, input }) => {
    const row = rowsByUserId.get(user.id);
    return row?.id === input.id ? convertToCompletion(row) : null;
  });
}

function recordUnderUserLock(context, submission) {
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, submission.user.id);
    // Checked first: a retry succeeds even if the action has closed since.
    const previousResult = await findPreviousResult(transaction, submission);
    if (previousResult) {
      return previousResult;
    }
    const rows = await loadSubmissionRows(transaction, [submission]);
    const completion = buildCompletion(submission, rows, context.clock.now());
    const improvedCall = await applyRedial(context, transaction, completion);
    return improvedCall ?? insertCompletion(context, transaction, completion);
  });
}

/**
 * Returns `recordCompletion(submission)`, which resolves to the Completion.
 * Concurrent submissions share one insert and one commit. Those that it skips
 * (retries, redials, refusals) are then resolved one at a time.
 */
export function createCompletionRecorder(context) {
  const loader = new DataLoader(
    submissions => recordBatch(context, submissions),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: dispatch => setImmediate(dispatch),
    },
  );
  return async function recordCompletion(submission) {
    const completion = await loader.load(submission);
    return completion ?? recordUnderUserLock(context, submission);
  };
}

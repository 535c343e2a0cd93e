import { randomInt } from 'node:crypto';

import { MINUTE_MS } from '@townbell/common/constants.js';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@townbell/common/schemas/auth.js';

import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { hashText } from './hashing.js';
import { createSession } from './sessions.js';
import { upsertUser } from './users.js';

const MAX_CODE_ATTEMPTS = 5;
const MAX_PENDING_MAIL_COUNT = 500;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

function hashCode(email, code) {
  return hashText(`${email}:${code}`);
}

async function mailCode({ codeMailer, settings, logger }, email, code) {
  if (codeMailer.transporter.pendingCount() >= MAX_PENDING_MAIL_COUNT) {
    throw new ApiError('unavailable');
  }
  try {
    await codeMailer.sendMail({
      from: { name: 'Townbell', address: settings.mailFrom },
      to: email,
      subject: `${code} is your Townbell code`,
      text:
        `Your Townbell sign-in code is ${code}.\n\n` +
        `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. ` +
        "If you didn't ask for it, you can ignore this email.\n",
    });
  } catch (error) {
    logger.error({ error }, 'Sending a sign-in code failed');
    throw new ApiError('unavailable', {
      message: "We couldn't send the email. Check the address and try again.",
    });
  }
}

/** Emails a new code, which replaces any earlier one for `email`. */
export async function sendSignInCode(context, email) {
  const code = generateCode();
  // Mailed first: a failure must leave the earlier code and its attempt count.
  await mailCode(context, email, code);
  const expiresAt = new Date(
    context.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  await context.database.query(sql`
    INSERT INTO sign_in_codes (auth_id, code_hash, expires_at)
    VALUES (${hashText(email)}, ${hashCode(email, code)}, ${expiresAt})
    ON CONFLICT (auth_id) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

// The UPDATE locks the row, so concurrent attempts are counted one by one.
async function consumeCode(transaction, { email, code }, now) {
  const authId = hashText(email);
  const attempt = await transaction.queryOne(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE auth_id = ${authId} AND expires_at > ${now} AND attempt_count < ${MAX_CODE_ATTEMPTS}
    RETURNING code_hash = ${hashCode(email, code)} AS is_match`);
  if (!attempt?.isMatch) {
    return false;
  }
  await transaction.query(
    sql`DELETE FROM sign_in_codes WHERE auth_id = ${authId}`,
  );
  return true;
}

/** Exchanges a valid code for `{ token, user }`, creating the account if new. */
export async function redeemSignInCode({ database, clock }, { email, code }) {
  const now = clock.now();
  const session = await database.runTransaction(async transaction => {
    // Returning instead of throwing commits the failed attempt.
    if (!(await consumeCode(transaction, { email, code }, now))) {
      return null;
    }
    const { suspendedAt, ...user } = await upsertUser(transaction, email, now);
    if (suspendedAt) {
      throw new ApiError('account_suspended');
    }
    return { token: await createSession(transaction, user.id, now), user };
  });
  if (!session) {
    throw new ApiError('invalid_code', {
      fields: {
        code: 'That code is wrong or has expired. Check it, or send a new one.',
      },
    });
  }
  return session;
}

export async function deleteExpiredCodes({ database, clock }) {
  await database.query(
    sql`DELETE FROM sign_in_codes WHERE expires_at <= ${clock.now()}`,
  );
}

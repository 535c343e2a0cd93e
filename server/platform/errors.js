// The API's stable error codes. Messages are shown to users as they are.
const ERROR_CATALOG = {
  invalid_input: [400, 'Check the highlighted fields and try again.'],
  invalid_code: [400, 'That code is wrong or has expired.'],
  profile_incomplete: [400, 'Add your name first.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, "You don't have permission to do that."],
  account_suspended: [403, 'This account has been suspended.'],
  not_found: [404, "We couldn't find that. It may have been removed."],
  conflict: [409, "That can't be done right now."],
  already_done: [409, 'Already done'],
  action_closed: [409, 'This action has closed.'],
  payload_too_large: [413, 'That is too much to send at once.'],
  rate_limited: [429, 'Too many requests. Try again in a minute.'],
  letter_limit: [429, 'You have reached the hourly limit for letters.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'Townbell is unavailable right now. Try again shortly.'],
};

/** A refusal that the API returns as `{ error: { code, message, fields } }`. */
export class ApiError extends Error {
  constructor(code, { message, fields = {}, retryAfterSeconds } = {}) {
    const [status, defaultMessage] = ERROR_CATALOG[code];
    super(message ?? Object.values(fields)[0] ?? defaultMessage);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A failure that the operator can fix; printed without a stack trace. */
export class OperatorError extends Error {
  name = 'OperatorError';
}

/** Returns `row`, or throws not_found when the query matched nothing. */
export function requireFound(row) {
  if (!row) {
    throw new ApiError('not_found');
  }
  return row;
}

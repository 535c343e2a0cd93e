import pino from 'pino';

// PostgreSQL and SMTP errors quote user data in their messages, so only the
// error's identifiers and stack frames are logged.
function serializeError(error) {
  return {
    name: error.name,
    code: error.code,
    constraint: error.constraint,
    responseCode: error.responseCode,
    stack: error.stack?.replace(error.message, '').match(/^ {4}at .*/gm),
  };
}

/** Log errors as `logger.error({ error }, 'What failed')`. */
export function createLogger(destination = pino.destination({ sync: false })) {
  return pino({ serializers: { error: serializeError } }, destination);
}

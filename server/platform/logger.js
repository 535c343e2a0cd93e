import pino from 'pino';

// Lines are written when `minLength` bytes are buffered, or every `periodicFlush` ms.
const DESTINATION_OPTIONS = {
  sync: false,
  minLength: 4096,
  periodicFlush: 100,
};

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
export function createLogger(
  destination = pino.destination(DESTINATION_OPTIONS),
) {
  return pino({ serializers: { error: serializeError } }, destination);
}

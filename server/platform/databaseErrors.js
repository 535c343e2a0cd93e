const CONNECTION_ERROR_CODE_PATTERN =
  /^(08|57P0|25P03|53300|EAI_AGAIN|ECONN|EHOSTUNREACH|ENETUNREACH|ENOENT|ENOTFOUND|EPIPE|ETIMEDOUT)/;
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client was closed|Client has encountered a connection error)/;
// SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation).
const DATA_ERROR_CODE_PATTERN = /^2[23]/;
const QUERY_CANCELED = '57014';
const DEADLOCK_DETECTED = '40P01';

export function isConnectionError(error) {
  return (
    CONNECTION_ERROR_CODE_PATTERN.test(error.code) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
  );
}

/** True when PostgreSQL rejected a value or a row of the statement. */
export function isDataError(error) {
  return DATA_ERROR_CODE_PATTERN.test(error.code);
}

/** True when the same statement could succeed later. */
export function isTransientError(error) {
  return (
    isConnectionError(error) ||
    [QUERY_CANCELED, DEADLOCK_DETECTED].includes(error.code)
  );
}

import { idSchema } from '@townbell/common/schemas/fields.js';

import { ApiError } from './errors.js';

/** Returns the parsed `input`, or throws invalid_input with a message per field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) {
    return result.data;
  }
  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.') || 'request'] ??= issue.message;
  }
  throw new ApiError('invalid_input', { fields });
}

/** Parses a path parameter. A malformed id names nothing, so it is not_found. */
export function parseId(parameter) {
  const result = idSchema.safeParse(parameter);
  if (!result.success) {
    throw new ApiError('not_found');
  }
  return result.data;
}

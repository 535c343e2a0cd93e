// Time zone conversion stays on the server: @date-fns/tz needs Intl features
// that Hermes has only with large polyfills.
import { tz } from '@date-fns/tz';
import {
  localTimeSchema,
  TIME_ZONE_MESSAGE,
} from '@townbell/common/schemas/events.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { ApiError } from '../platform/errors.js';

/** Returns the canonical IANA name of `timeZone`, or throws invalid_input. */
export function resolveTimeZone(timeZone) {
  try {
    return Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw new ApiError('invalid_input', {
      fields: { timeZone: TIME_ZONE_MESSAGE },
    });
  }
}

export function formatLocalTime(instant, timeZone) {
  return format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) });
}

/**
 * Returns `time`, an instant or a wall-clock time in `timeZone`, as an ISO
 * instant. A wall-clock time that a clock change skips is an error at `field`.
 */
export function resolveInstant(time, timeZone, field) {
  if (!localTimeSchema.safeParse(time).success) {
    return new Date(time).toISOString();
  }
  const instant = new Date(parseISO(time, { in: tz(timeZone) }));
  if (formatLocalTime(instant, timeZone) !== time) {
    throw new ApiError('invalid_input', {
      fields: {
        [field]: 'The clocks skip that time on that day. Choose another.',
      },
    });
  }
  return instant.toISOString();
}

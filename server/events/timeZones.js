// Time zone conversion stays on the server: @date-fns/tz needs Intl features
// that Hermes has only with large polyfills.
import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '@townbell/common/constants.js';
import {
  localTimeSchema,
  TIME_ZONE_MESSAGE,
} from '@townbell/common/schemas/events.js';

import { ApiError } from '../platform/errors.js';

const LOCAL_TIME_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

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

function getOffsetMs(timeZone, instant) {
  return tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
}

export function formatLocalTime(instant, timeZone) {
  const localMs = instant.getTime() + getOffsetMs(timeZone, instant);
  return new Date(localMs).toISOString().slice(0, LOCAL_TIME_LENGTH);
}

// A repeated time has two instants. TZDate chooses between them by the server's
// own zone, so this tries the offset before a clock change, then the one after.
function findFirstInstant(localTime, timeZone) {
  const localMs = Date.parse(`${localTime}Z`);
  return [localMs - DAY_MS, localMs + DAY_MS]
    .map(nearbyMs => new Date(localMs - getOffsetMs(timeZone, nearbyMs)))
    .find(instant => formatLocalTime(instant, timeZone) === localTime);
}

/**
 * Returns `time`, an instant or a wall-clock time in `timeZone`, as an ISO
 * instant. A wall-clock time that a clock change skips is an error at `field`.
 */
export function resolveInstant(time, timeZone, field) {
  if (!localTimeSchema.safeParse(time).success) {
    return new Date(time).toISOString();
  }
  const instant = findFirstInstant(time, timeZone);
  if (!instant) {
    throw new ApiError('invalid_input', {
      fields: {
        [field]: 'The clocks skip that time on that day. Choose another.',
      },
    });
  }
  return instant.toISOString();
}

import { getActionState } from '@townbell/common/actionState.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../../platform/database.js';

const MAX_BUCKET_COUNT = 60;
const BUCKET_SIZES_MS = [
  MINUTE_MS,
  5 * MINUTE_MS,
  15 * MINUTE_MS,
  HOUR_MS,
  6 * HOUR_MS,
];

function chooseBucketSize(spanMs) {
  const minimumMs = spanMs / MAX_BUCKET_COUNT;
  return (
    BUCKET_SIZES_MS.find(sizeMs => sizeMs >= minimumMs) ??
    Math.ceil(minimumMs / DAY_MS) * DAY_MS
  );
}

async function getEndTime(database, action, now) {
  if (getActionState(action, now) === 'published') {
    return now;
  }
  const { lastJoinedAt } = await database.queryOne(sql`
    SELECT max(created_at) AS last_joined_at FROM participants WHERE action_id = ${action.id}`);
  return lastJoinedAt ?? action.publishedAt;
}

/** Returns one `{ count }` for each interval before, between and after `boundaries`. */
function countParticipants(database, actionId, boundaries) {
  return database.query(sql`
    SELECT (
      SELECT count(*) FROM participants
      WHERE action_id = ${actionId} AND created_at >= start_time AND created_at < end_time
    ) AS count
    FROM unnest(
      ${['-infinity', ...boundaries]}::timestamptz[],
      ${[...boundaries, 'infinity']}::timestamptz[]
    ) AS buckets (start_time, end_time)
    ORDER BY start_time`);
}

/**
 * Lists `{ at, completionCount }` running totals at even intervals, from
 * publication until now, or until the last person acted on a closed action.
 */
export async function getSeries(database, action, now) {
  const startMs = action.publishedAt.getTime();
  const spanMs = Math.max(
    0,
    (await getEndTime(database, action, now)) - startMs,
  );
  const bucketMs = chooseBucketSize(spanMs);
  const bucketEnds = Array.from(
    { length: Math.max(1, Math.ceil(spanMs / bucketMs)) },
    (_, index) => new Date(startMs + Math.min((index + 1) * bucketMs, spanMs)),
  );
  const buckets = await countParticipants(
    database,
    action.id,
    bucketEnds.slice(0, -1),
  );

  const series = [{ at: action.publishedAt, completionCount: 0 }];
  bucketEnds.forEach((at, index) => {
    const { count } = buckets[index];
    series.push({ at, completionCount: series.at(-1).completionCount + count });
  });
  return series;
}

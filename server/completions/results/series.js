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
  const buckets = await database.query(sql`
    SELECT width_bucket(created_at, ${bucketEnds.slice(0, -1)}::timestamptz[]) AS index, count(*)
    FROM participants WHERE action_id = ${action.id}
    GROUP BY 1`);

  const series = [{ at: action.publishedAt, completionCount: 0 }];
  bucketEnds.forEach((at, index) => {
    const count = buckets.find(bucket => bucket.index === index)?.count ?? 0;
    series.push({ at, completionCount: series.at(-1).completionCount + count });
  });
  return series;
}

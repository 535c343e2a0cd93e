import { getActionState } from '@townbell/common/actionState.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../../platform/database.js';

const MAX_BUCKET_COUNT = 60;
// Each is a multiple of get_minute_offset's resolution at the spans that use it.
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

/** Returns one `{ count }` per bucket. The last one has no end. */
function countParticipants(database, actionId, { bucketMs, bucketCount }) {
  const lastIndex = bucketCount - 1;
  return database.query(sql`
    SELECT coalesce(participant_count, 0) AS count
    FROM generate_series(0, ${lastIndex}::integer) AS bucket_index
    LEFT JOIN (
      SELECT least(minute_offset / ${bucketMs / MINUTE_MS}, ${lastIndex}) AS bucket_index,
        sum(participant_count) AS participant_count
      FROM minute_counters WHERE action_id = ${actionId} GROUP BY bucket_index
    ) AS totals USING (bucket_index)
    ORDER BY bucket_index`);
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
  const buckets = await countParticipants(database, action.id, {
    bucketMs,
    bucketCount: bucketEnds.length,
  });

  const series = [{ at: action.publishedAt, completionCount: 0 }];
  bucketEnds.forEach((at, index) => {
    const { count } = buckets[index];
    series.push({ at, completionCount: series.at(-1).completionCount + count });
  });
  return series;
}

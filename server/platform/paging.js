import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
} from '@townbell/common/constants.js';
import { idSchema, instantSchema } from '@townbell/common/schemas/fields.js';
import { z } from 'zod';

import { ApiError } from './errors.js';
import { parseInput } from './validation.js';

const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

const timeAndIdSchema = z.tuple([instantSchema, idSchema]);

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor(cursor, sortKeySchema) {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError('invalid_input', {
      fields: { cursor: 'This list is out of date. Refresh it.' },
    });
  }
}

/**
 * Reads `?cursor=&limit=`. `after` is the sort key of the previous page's last
 * row, by default `[instant, id]`, or null on the first page.
 */
export function parsePageQuery(query, sortKeySchema = timeAndIdSchema) {
  const { cursor, limit } = parseInput(pageQuerySchema, query);
  return { limit, after: cursor ? decodeCursor(cursor, sortKeySchema) : null };
}

/** Builds `{ items, nextCursor }` from `rows` selected with `LIMIT limit + 1`. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  return {
    items,
    nextCursor: hasMore ? encodeCursor(getSortKey(items.at(-1))) : null,
  };
}

/** Wraps a short, complete list in the list shape. */
export function buildSinglePage(items) {
  return { items, nextCursor: null };
}

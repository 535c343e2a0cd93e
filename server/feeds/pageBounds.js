import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
} from '@townbell/common/constants.js';

import { raw, sql } from '../platform/database.js';

const FIRST_PAGE_SORT_KEY = [
  'infinity',
  '00000000-0000-0000-0000-000000000000',
];

/**
 * Converts parsePageQuery's result to SQL fragments. `rowLimit` is one of two
 * literals: with a LIMIT parameter PostgreSQL plans the statement on every call.
 */
export function buildPageBounds({ limit, after }) {
  const [time, id] = after ?? FIRST_PAGE_SORT_KEY;
  const pageSize =
    limit <= DEFAULT_PAGE_SIZE ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE;
  return {
    sortKey: sql`(${time}::timestamptz, ${id}::uuid)`,
    rowLimit: raw(String(pageSize + 1)),
  };
}

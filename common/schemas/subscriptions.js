import { z } from 'zod';

import { idSchema } from './fields.js';

export const MAX_WATCHED_ACTION_COUNT = 100;

/** Friends is not listed: its rows go to every socket of a user. */
export const SUBSCRIBABLE_FEEDS = ['for-you', 'community'];

export const subscriptionsSchema = z.object({
  feeds: z
    .array(z.enum(SUBSCRIBABLE_FEEDS))
    .max(SUBSCRIBABLE_FEEDS.length)
    .default([]),
  actionIds: z.array(idSchema).max(MAX_WATCHED_ACTION_COUNT).default([]),
});

import { z } from 'zod';

import { createLineSchema, idSchema } from './fields.js';
import { MAX_DISPLAY_NAME_LENGTH } from './profile.js';

export const MIN_PEOPLE_QUERY_LENGTH = 2;
export const MAX_PEOPLE_RESULT_COUNT = 50;

export const peopleSearchSchema = z.object({
  q: createLineSchema({
    min: MIN_PEOPLE_QUERY_LENGTH,
    max: MAX_DISPLAY_NAME_LENGTH,
    requiredMessage: 'Enter a name to search for.',
  }),
});

export const friendRequestSchema = z.object({ userId: idSchema });

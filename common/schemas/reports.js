import { z } from 'zod';

import { createTextSchema, idSchema } from './fields.js';

const MAX_REPORT_REASON_LENGTH = 1000;

export const reportSchema = z.object({
  targetType: z.enum(['action', 'event', 'user']),
  targetId: idSchema,
  reason: createTextSchema({
    max: MAX_REPORT_REASON_LENGTH,
    requiredMessage: 'Tell us what is wrong.',
  }),
});

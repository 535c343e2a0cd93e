import { z } from 'zod';

import {
  allowBlank,
  createLineSchema,
  stateSchema,
  visibilitySchema,
  zipSchema,
} from './fields.js';
import { districtSchema } from './officials.js';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_STREET_LENGTH = 120;

const displayNameSchema = createLineSchema({
  min: 2,
  max: MAX_DISPLAY_NAME_LENGTH,
  requiredMessage: 'Enter your name.',
}).regex(/[\p{L}\p{N}]/u, 'Include a letter or a number.');

const streetSchema = allowBlank(createLineSchema({ max: MAX_STREET_LENGTH }));

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    street: streetSchema,
    zip: allowBlank(zipSchema),
    state: stateSchema.nullable(),
    district: districtSchema.nullable(),
    visibilityDefault: visibilitySchema,
    isOnboarded: z.boolean(),
  })
  .partial();

import { z } from 'zod';

import { MAX_PAGE_SIZE } from '../constants.js';
import { idSchema, instantSchema } from './fields.js';

export const deviceSchema = z.object({
  token: z
    .string()
    .regex(/^[\w:-]{32,255}$/, 'Use 32 to 255 letters, digits or dashes.'),
});

export const acknowledgementSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});

export const readMarkerSchema = z.object({ through: instantSchema });

import { z } from 'zod';

import { CALL_OUTCOMES } from '../calls.js';
import {
  createLineSchema,
  idSchema,
  instantSchema,
  visibilitySchema,
  zipSchema,
} from './fields.js';

export const signatureSchema = z.object({
  name: createLineSchema({
    min: 2,
    max: 80,
    requiredMessage: 'Enter your name.',
  }),
  zip: zipSchema,
});

const baseSchema = z.object({
  id: idSchema,
  visibility: visibilitySchema,
  occurredAt: instantSchema.nullish(),
});

const contactSchema = baseSchema.extend({
  officialId: z.string('Choose an official.').pipe(idSchema),
});

/** Here `email` is a message that the user sent on an official's website. */
export const completionSchema = z.discriminatedUnion(
  'method',
  [
    contactSchema.extend({
      method: z.literal('call'),
      outcome: z.enum(CALL_OUTCOMES, 'Say how the call went.'),
    }),
    contactSchema.extend({ method: z.literal(['tweet', 'email']) }),
    baseSchema.extend({
      method: z.literal('petition'),
      ...signatureSchema.shape,
    }),
    baseSchema.extend({ method: z.literal('donate') }),
  ],
  { error: 'Choose call, tweet, email, petition or donate.' },
);

export const completionChangeSchema = z.object({
  visibility: visibilitySchema,
});

/** Returns the outcome that is stored for a completionSchema input. */
export function getReportedOutcome({ method, outcome }) {
  if (method === 'call') {
    return outcome;
  }
  return method === 'petition' ? 'done' : 'self_reported';
}

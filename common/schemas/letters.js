import { z } from 'zod';

import { findFaxTextError } from '../faxText.js';
import {
  MAX_LETTER_LENGTH,
  MAX_LETTERS_PER_HOUR,
  MIN_LETTER_LENGTH,
} from '../letters.js';
import {
  allowBlank,
  createLineSchema,
  createTextSchema,
  idSchema,
  visibilitySchema,
} from './fields.js';

const MAX_SUBJECT_LENGTH = 300;
// Without a line limit, 5,000 characters could print on 60 pages.
const MAX_FAX_LINE_COUNT = 120;

const subjectSchema = createLineSchema({
  max: MAX_SUBJECT_LENGTH,
  requiredMessage: 'Add a subject.',
});

const bodySchema = createTextSchema({
  min: MIN_LETTER_LENGTH,
  max: MAX_LETTER_LENGTH,
  requiredMessage: 'Write your letter.',
});

function refinePrintable(text, refinement) {
  const message = findFaxTextError(text);
  if (message) {
    refinement.addIssue({ code: 'custom', message });
  }
}

const RECIPIENTS_MESSAGE = 'Choose at least one official.';

const sharedFields = {
  visibility: visibilitySchema,
  officialIds: z
    .array(idSchema, RECIPIENTS_MESSAGE)
    .overwrite(ids => [...new Set(ids)])
    .min(1, RECIPIENTS_MESSAGE)
    .max(
      MAX_LETTERS_PER_HOUR,
      `Choose up to ${MAX_LETTERS_PER_HOUR} officials. That is the limit for one hour.`,
    ),
};

/** An email without `subject` takes the action's; a fax needs none. */
export const letterFormSchema = z.discriminatedUnion(
  'method',
  [
    z.object({
      ...sharedFields,
      method: z.literal('email'),
      subject: subjectSchema.nullish(),
      body: bodySchema,
    }),
    z.object({
      ...sharedFields,
      method: z.literal('fax'),
      subject: allowBlank(
        subjectSchema.superRefine(refinePrintable),
      ).optional(),
      body: bodySchema
        .superRefine(refinePrintable)
        .refine(
          text => text.split('\n').length <= MAX_FAX_LINE_COUNT,
          `Keep a fax to ${MAX_FAX_LINE_COUNT} lines.`,
        ),
    }),
  ],
  'Choose email or fax.',
);

export const letterSchema = z.object({ id: idSchema }).and(letterFormSchema);

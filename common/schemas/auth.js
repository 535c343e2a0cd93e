import { z } from 'zod';

import { emailSchema } from './fields.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

export const codeRequestSchema = z.object({ email: emailSchema });

export const tokenRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .regex(/^\d+$/, CODE_MESSAGE)
    .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
});

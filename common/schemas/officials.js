import { z } from 'zod';

import { findDistrictError } from '../seats.js';
import { STATES, hasSenators } from '../states.js';
import {
  allowBlank,
  createLineSchema,
  emailSchema,
  stateSchema,
  websiteSchema,
} from './fields.js';

export const MAX_OFFICE_COUNT = 30;

const PHONE_MESSAGE = 'Enter a 10-digit US number, with no extension.';
const PHONE_PUNCTUATION_PATTERN = /[\s().\-/\u2010-\u2015]/g;
const PHONE_PATTERN = /^(\+?1)?[2-9]\d\d[2-9]\d{6}$/;
const PROFILE_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?(?:x|twitter)\.com\/(@?\w+)\/?(?:\?.*)?$/i;

export const districtSchema = z
  .int('Choose a district.')
  .min(0, 'Choose a district.')
  .max(99, 'Choose a district.');

/** Accepts a US number with any usual punctuation; outputs +1XXXXXXXXXX. */
export const phoneSchema = z
  .string(PHONE_MESSAGE)
  .overwrite(text => text.replace(PHONE_PUNCTUATION_PATTERN, ''))
  .regex(PHONE_PATTERN, PHONE_MESSAGE)
  .overwrite(digits => `+1${digits.slice(-10)}`);

/** Accepts "name", "@name" or a profile URL; outputs "name". */
export const handleSchema = z
  .string()
  .trim()
  .overwrite(text => text.replace(PROFILE_URL_PATTERN, '$1').replace(/^@+/, ''))
  .regex(/^\w{1,15}$/, 'Use up to 15 letters, numbers and underscores.');

export const bioguideIdSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]\d{6}$/, 'Use a letter and six digits, like A000123.');

export const officialNameSchema = createLineSchema({
  max: 80,
  requiredMessage: 'Enter a name.',
});

export const partySchema = createLineSchema({
  max: 40,
  requiredMessage: 'Enter a party.',
});

function createOptionalSchema(schema) {
  return allowBlank(schema).default(null);
}

export const officeSchema = z.object({
  city: createLineSchema({ max: 80, requiredMessage: 'Enter a city.' }),
  phone: createOptionalSchema(phoneSchema),
  faxNumber: createOptionalSchema(phoneSchema),
});

function findSeatError({ chamber, state, district }) {
  if (chamber === 'house') {
    const message =
      district === null
        ? 'Choose a district.'
        : findDistrictError({ state, district });
    return message && { path: ['district'], message };
  }
  if (!hasSenators(state)) {
    return {
      path: ['state'],
      message: `${STATES[state].name} has no senators.`,
    };
  }
  return district === null
    ? null
    : { path: ['district'], message: 'A senator has no district.' };
}

/** A zod refinement: the chamber, state and district must name a real seat. */
export function validateSeat(seat, refinement) {
  const error = findSeatError(seat);
  if (error) {
    refinement.addIssue({ code: 'custom', ...error });
  }
}

export const officialSchema = z
  .object({
    bioguideId: createOptionalSchema(bioguideIdSchema),
    name: officialNameSchema,
    lastName: officialNameSchema,
    chamber: z.enum(['house', 'senate'], 'Choose a chamber.'),
    state: stateSchema,
    district: districtSchema.nullable().default(null),
    party: partySchema,
    phone: createOptionalSchema(phoneSchema),
    faxNumber: createOptionalSchema(phoneSchema),
    email: createOptionalSchema(emailSchema),
    socialHandle: createOptionalSchema(handleSchema),
    website: createOptionalSchema(websiteSchema),
    contactFormUrl: createOptionalSchema(websiteSchema),
    active: z.boolean().default(true),
    offices: z
      .array(officeSchema)
      .max(MAX_OFFICE_COUNT, `List at most ${MAX_OFFICE_COUNT} offices.`)
      .default([]),
  })
  .superRefine(validateSeat);

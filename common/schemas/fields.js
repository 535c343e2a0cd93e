import { z } from 'zod';

import { VISIBILITIES } from '../constants.js';
import { STATE_CODES } from '../states.js';
import { countCharacters, formatCount } from '../text.js';
import { parseHttpsUrl } from '../urls.js';

// eslint-disable-next-line no-control-regex -- matching them is the purpose
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f]/;
const LONE_SURROGATE_PATTERN =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/;
const LINE_BREAK_PATTERN = /[\n\u2028\u2029]/;
const ZIP_PATTERN = /^\d{5}(-?\d{4})?$/;
const MISSING_HTTPS_PATTERN = /^(http:\/\/|(?=[\w-]+(\.[\w-]+)+(\/|$)))/i;
const MAX_EMAIL_LENGTH = 254;
const MAX_URL_LENGTH = 2000;

function findTextError(text, { min = 1, max, requiredMessage }) {
  const length = countCharacters(text);
  if (length === 0 && min > 0) {
    return requiredMessage ?? 'Fill this in.';
  }
  if (length < min) {
    return `Use at least ${min} characters.`;
  }
  if (length > max) {
    return `Use at most ${formatCount(max)} characters.`;
  }
  if (
    CONTROL_CHARACTER_PATTERN.test(text) ||
    LONE_SURROGATE_PATTERN.test(text)
  ) {
    return 'This has a hidden character. Try typing it instead of pasting.';
  }
  return null;
}

/** Trimmed text of `min` (default 1) to `max` characters, with \n line breaks. */
export function createTextSchema(options) {
  return z
    .string({ error: options.requiredMessage })
    .overwrite(text => text.replace(/\r\n?/g, '\n').trim())
    .superRefine((text, refinement) => {
      const message = findTextError(text, options);
      if (message) {
        refinement.addIssue({ code: 'custom', message });
      }
    });
}

/** Like createTextSchema, without line breaks. */
export function createLineSchema(options) {
  return createTextSchema(options).refine(
    text => !LINE_BREAK_PATTERN.test(text),
    'Keep this to one line.',
  );
}

function convertBlankToNull(value) {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

/** Accepts null too, and reads a blank form field as null. */
export function allowBlank(schema) {
  return z.preprocess(convertBlankToNull, schema.nullable());
}

export const idSchema = z.uuid().toLowerCase();

export const visibilitySchema = z.enum(VISIBILITIES);

export const stateSchema = z.enum(STATE_CODES, 'Choose a state.');

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.org.'));

/** Accepts ZIP+4 and stray spaces; outputs five digits. */
export const zipSchema = z
  .string('Enter a 5-digit ZIP code.')
  .overwrite(text => text.replace(/\s/g, ''))
  .regex(ZIP_PATTERN, 'Enter a 5-digit ZIP code.')
  .overwrite(text => text.slice(0, 5));

/** An ISO 8601 instant with an offset; outputs it in UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .regex(/^(19|2\d)\d\d-/, 'Check the year.')
  .transform(text => new Date(text).toISOString());

/** Outputs the URL as normalized by the WHATWG parser. */
export const httpsUrlSchema = createLineSchema({
  max: MAX_URL_LENGTH,
  requiredMessage: 'Enter a web address.',
})
  .refine(
    text => parseHttpsUrl(text) !== null,
    'Enter a full address that starts with https:// and has no user name.',
  )
  .transform(text => parseHttpsUrl(text).href);

/** Accepts a bare host or an http:// URL too; outputs an https URL. */
export const websiteSchema = z
  .string('Enter a web address.')
  .trim()
  .overwrite(text => text.replace(MISSING_HTTPS_PATTERN, 'https://'))
  .pipe(httpsUrlSchema);

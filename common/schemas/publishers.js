import { z } from 'zod';

import { parseHttpsUrl } from '../urls.js';
import {
  allowBlank,
  createLineSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  websiteSchema,
} from './fields.js';

export const MAX_PUBLISHER_NAME_LENGTH = 80;
export const MAX_BIO_LENGTH = 500;
const MAX_DECLINE_REASON_LENGTH = 300;
const MAX_DOMAIN_COUNT = 10;
const MAX_DOMAIN_INPUT_LENGTH = 253;

const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;
// Two or more labels. The last starts with a letter, which excludes IP addresses.
const DOMAIN_PATTERN = /^([a-z0-9-]{1,63}\.)+[a-z][a-z0-9-]{1,62}$/;

/** Returns the host of a typed domain or a pasted https URL, or null. */
function parseDomain(text) {
  const urlText = SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  const hostname = parseHttpsUrl(urlText)?.hostname ?? '';
  return DOMAIN_PATTERN.test(hostname) ? hostname : null;
}

function parseDomains(texts, refinement) {
  const invalidText = texts.find(text => parseDomain(text) === null);
  if (invalidText) {
    refinement.addIssue({
      code: 'custom',
      message: `“${invalidText}” isn't a domain. Write it like example.org.`,
    });
  }
  return [...new Set(texts.map(parseDomain))].sort();
}

/** Outputs distinct lowercase hosts in sorted order, so lists compare by equality. */
export const domainsSchema = z
  .array(createLineSchema({ max: MAX_DOMAIN_INPUT_LENGTH }))
  .max(MAX_DOMAIN_COUNT, `List at most ${MAX_DOMAIN_COUNT} domains.`)
  .transform(parseDomains);

export const publisherProfileSchema = z.object({
  bio: createTextSchema({
    max: MAX_BIO_LENGTH,
    requiredMessage: 'Say who you are and what you work for.',
  }),
  website: websiteSchema,
  domains: domainsSchema,
});

export const publisherUpdateSchema = publisherProfileSchema.partial();

export const applicationSchema = publisherProfileSchema
  .extend({
    type: z.enum(['organization', 'official'], 'Choose who you publish for.'),
    name: createLineSchema({
      min: 2,
      max: MAX_PUBLISHER_NAME_LENGTH,
      requiredMessage: 'Enter the name that followers will see.',
    }),
    domains: domainsSchema.default([]),
    officialId: idSchema.nullable().default(null),
  })
  .refine(({ type, officialId }) => type !== 'official' || officialId, {
    path: ['officialId'],
    error: 'Choose the official whose office this is.',
  });

export const publisherSearchSchema = z.object({
  q: createLineSchema({ min: 0, max: MAX_PUBLISHER_NAME_LENGTH }).default(''),
});

export const followSchema = z.object({ notify: z.boolean().optional() });

export const declineSchema = z.object({
  reason: allowBlank(
    createTextSchema({ max: MAX_DECLINE_REASON_LENGTH }),
  ).default(null),
});

export const domainApprovalSchema = z.object({ domains: domainsSchema });

export const newEditorSchema = z.object({ email: emailSchema });

// The two CSV files of the unitedstates/congress-legislators project.
import { allowBlank, websiteSchema } from '@townbell/common/schemas/fields.js';
import {
  bioguideIdSchema,
  handleSchema,
  officeSchema,
  officialNameSchema,
  partySchema,
  phoneSchema,
  validateSeat,
} from '@townbell/common/schemas/officials.js';
import { z } from 'zod';

import {
  districtCellSchema,
  normalizeAtLargeDistrict,
  stateCellSchema,
} from './cells.js';

const CHAMBER_BY_TYPE = { rep: 'house', sen: 'senate' };

const chamberCellSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(Object.keys(CHAMBER_BY_TYPE), 'Use "rep" or "sen".'))
  .transform(type => CHAMBER_BY_TYPE[type]);

function completeName({ firstName, name, ...member }) {
  return { ...member, name: name ?? `${firstName} ${member.lastName}` };
}

export const MEMBERS_FORMAT = {
  kind: 'members',
  requiredColumns: {
    bioguideId: ['bioguide_id', 'bioguide'],
    firstName: ['first_name'],
    lastName: ['last_name'],
    chamber: ['type'],
    state: ['state'],
    district: ['district'],
    party: ['party'],
  },
  optionalColumns: {
    name: ['full_name'],
    phone: ['phone'],
    socialHandle: ['twitter'],
    website: ['url'],
    contactFormUrl: ['contact_form'],
  },
  // The published file has mistyped links, which must not keep Congress out.
  discardableFields: ['website', 'contactFormUrl'],
  rowSchema: z
    .object({
      bioguideId: bioguideIdSchema,
      firstName: officialNameSchema,
      lastName: officialNameSchema,
      chamber: chamberCellSchema,
      state: stateCellSchema,
      district: allowBlank(districtCellSchema),
      party: partySchema,
      name: allowBlank(officialNameSchema).optional(),
      phone: allowBlank(phoneSchema).optional(),
      socialHandle: allowBlank(handleSchema).optional(),
      website: allowBlank(websiteSchema).optional(),
      contactFormUrl: allowBlank(websiteSchema).optional(),
    })
    .transform(member => normalizeAtLargeDistrict(completeName(member)))
    .superRefine(validateSeat),
};

export const OFFICES_FORMAT = {
  kind: 'offices',
  requiredColumns: {
    bioguideId: ['bioguide_id', 'bioguide'],
    city: ['city'],
    phone: ['phone'],
    faxNumber: ['fax'],
  },
  rowSchema: officeSchema.extend({ bioguideId: bioguideIdSchema }),
};

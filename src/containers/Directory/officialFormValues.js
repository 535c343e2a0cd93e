import { formatPhoneNumber } from '@townbell/common/officials.js';
import { officialSchema } from '@townbell/common/schemas/officials.js';
import { z } from 'zod';

import { pickChangedFields } from '../../utils/changes';

const TEXT_FIELDS = [
  'name',
  'lastName',
  'party',
  'bioguideId',
  'email',
  'socialHandle',
  'website',
  'contactFormUrl',
];

const NEW_OFFICIAL = {
  chamber: 'house',
  state: null,
  district: null,
  active: true,
  offices: [],
};

export const EMPTY_OFFICE = { city: '', phone: '', faxNumber: '' };

// The hidden district field keeps its value while the chamber is Senate.
export const formSchema = z.preprocess(
  values =>
    values.chamber === 'senate' ? { ...values, district: null } : values,
  officialSchema,
);

function formatNumbers({ phone, faxNumber }) {
  return {
    phone: phone ? formatPhoneNumber(phone) : '',
    faxNumber: faxNumber ? formatPhoneNumber(faxNumber) : '',
  };
}

/** Returns the form's initial values for an Official, or for a new one given null. */
export function buildFormValues(storedOfficial) {
  const official = storedOfficial ?? NEW_OFFICIAL;
  return {
    ...Object.fromEntries(
      TEXT_FIELDS.map(field => [field, official[field] ?? '']),
    ),
    ...formatNumbers(official),
    chamber: official.chamber,
    state: official.state,
    district: official.district,
    active: official.active,
    offices: official.offices.map(office => ({
      city: office.city,
      ...formatNumbers(office),
    })),
  };
}

/** Sending only these keeps a save from undoing a concurrent import or edit. */
export function pickOfficialChanges(official, fields) {
  const storedFields = officialSchema.safeParse(official).data ?? {};
  return pickChangedFields(fields, storedFields);
}

import { z } from 'zod';

import { formatCount } from '../text.js';
import {
  allowBlank,
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  stateSchema,
} from './fields.js';

const MAX_EVENT_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_VENUE_LENGTH = 200;
const MAX_CAPACITY = 1_000_000;

const TIME_MESSAGE = 'Choose a date and time.';
const CAPACITY_MESSAGE = `Enter a whole number from 1 to ${formatCount(MAX_CAPACITY)}, or leave it empty.`;
export const TIME_ZONE_MESSAGE = 'Choose a time zone.';

/** A wall-clock time in the event's time zone, such as "2027-11-10T19:00". */
export const localTimeSchema = z.iso
  .datetime({ local: true, error: TIME_MESSAGE })
  .regex(/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/, TIME_MESSAGE);

const eventTimeSchema = z.union([localTimeSchema, instantSchema], TIME_MESSAGE);

// A form field holds text, which may have thousands separators.
function parseTypedInteger(value) {
  const isTypedInteger =
    typeof value === 'string' && /^\d+(,\d{3})*$/.test(value.trim());
  return isTypedInteger ? Number(value.replace(/,/g, '')) : value;
}

const capacitySchema = z.preprocess(
  parseTypedInteger,
  z.int(CAPACITY_MESSAGE).min(1).max(MAX_CAPACITY),
);

const fields = {
  title: createLineSchema({
    max: MAX_EVENT_TITLE_LENGTH,
    requiredMessage: 'Give the event a title.',
  }),
  description: createTextSchema({ min: 0, max: MAX_DESCRIPTION_LENGTH }),
  startsAt: eventTimeSchema,
  endsAt: eventTimeSchema,
  timeZone: z
    .string(TIME_ZONE_MESSAGE)
    .regex(/^[A-Za-z][\w/+-]{1,63}$/, TIME_ZONE_MESSAGE),
  online: z.boolean('Choose in person or online.'),
  venue: allowBlank(createLineSchema({ max: MAX_VENUE_LENGTH })),
  state: allowBlank(stateSchema),
  capacity: allowBlank(capacitySchema),
};

// `when` makes a form show this error together with those of other fields.
function buildFieldError(field, error) {
  return { path: [field], error, when: () => true };
}

/** A whole event, with the rules that span fields. */
export const eventContentSchema = z
  .object(fields)
  .refine(
    event => event.online || event.venue,
    buildFieldError('venue', 'Say where it takes place.'),
  )
  .refine(
    event => event.online || event.state,
    buildFieldError('state', 'Choose a state.'),
  )
  .refine(event => new Date(event.endsAt) > new Date(event.startsAt), {
    path: ['endsAt'],
    error: 'Choose an end that is after the start.',
    when: ({ issues }) =>
      !issues.some(({ path }) => ['startsAt', 'endsAt'].includes(path[0])),
  });

export const newEventSchema = z.object({
  ...fields,
  publisherId: idSchema,
  description: fields.description.default(''),
  online: fields.online.default(false),
  venue: fields.venue.default(null),
  state: fields.state.default(null),
  capacity: fields.capacity.default(null),
});

export const eventChangesSchema = z.object(fields).partial();

export const eventFilterSchema = z.object({
  state: stateSchema.optional(),
  from: instantSchema.optional(),
});

export const rsvpSchema = z.object({
  status: z.enum(
    ['going', 'maybe', 'cancelled'],
    'Choose Going, Maybe or Cancel.',
  ),
});

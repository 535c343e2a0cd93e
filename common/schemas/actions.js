import { z } from 'zod';

import { METHODS } from '../constants.js';
import { formatCount } from '../text.js';
import {
  allowBlank,
  createLineSchema,
  createTextSchema,
  httpsUrlSchema,
  idSchema,
  instantSchema,
} from './fields.js';

/** Maximum characters by field. A letter leaves room for filled values and the sign-off. */
export const MAX_ACTION_LENGTHS = {
  title: 120,
  body: 5000,
  talkingPoint: 300,
  script: 2000,
  emailSubject: 120,
  letterTemplate: 4000,
  tweetText: 280,
  petitionText: 5000,
};
const MAX_TALKING_POINT_COUNT = 10;
const MAX_TARGET_COUNT = 100;
const MAX_PETITION_GOAL = 100_000_000;

const GOAL_MESSAGE = `Enter a whole number from 1 to ${formatCount(MAX_PETITION_GOAL)}.`;

/** The values of a new draft's optional fields. */
export const DEFAULT_ACTION_CONTENT = {
  body: '',
  talkingPoints: [],
  methods: [],
  targetMode: 'my_officials',
  chamber: 'both',
  targetOfficialIds: [],
  script: null,
  emailSubject: null,
  letterTemplate: null,
  tweetText: null,
  donateUrl: null,
  petitionText: null,
  petitionGoal: null,
  deadline: null,
};

const FIELDS_BY_METHOD = {
  call: ['script'],
  email: ['emailSubject', 'letterTemplate'],
  fax: ['emailSubject', 'letterTemplate'],
  tweet: ['tweetText'],
  petition: ['petitionText', 'petitionGoal'],
  donate: ['donateUrl'],
};

/** Lists the content fields that none of `methods` reads. */
export function listUnusedFields(methods) {
  const usedFields = methods.flatMap(method => FIELDS_BY_METHOD[method]);
  return Object.values(FIELDS_BY_METHOD)
    .flat()
    .filter(field => !usedFields.includes(field));
}

/** What any draft must satisfy. The server checks completeness on publishing. */
export const actionContentSchema = z.object({
  title: createLineSchema({
    max: MAX_ACTION_LENGTHS.title,
    requiredMessage: 'Give it a title.',
  }),
  body: createTextSchema({ min: 0, max: MAX_ACTION_LENGTHS.body }),
  talkingPoints: z
    .array(createTextSchema({ min: 0, max: MAX_ACTION_LENGTHS.talkingPoint }))
    .max(
      MAX_TALKING_POINT_COUNT,
      `Use at most ${MAX_TALKING_POINT_COUNT} talking points.`,
    )
    .transform(points => points.filter(point => point !== '')),
  methods: z
    .array(z.enum(METHODS, 'Choose from the listed ways to act.'))
    .transform(methods => METHODS.filter(method => methods.includes(method))),
  targetMode: z.enum(['my_officials', 'specific'], 'Choose who to contact.'),
  chamber: z.enum(['both', 'senate', 'house'], 'Choose a chamber.'),
  targetOfficialIds: z
    .array(idSchema)
    .max(MAX_TARGET_COUNT, `Choose at most ${MAX_TARGET_COUNT} officials.`)
    .transform(ids => [...new Set(ids)].sort()),
  script: allowBlank(createTextSchema({ max: MAX_ACTION_LENGTHS.script })),
  emailSubject: allowBlank(
    createLineSchema({ max: MAX_ACTION_LENGTHS.emailSubject }),
  ),
  letterTemplate: allowBlank(
    createTextSchema({ max: MAX_ACTION_LENGTHS.letterTemplate }),
  ),
  tweetText: allowBlank(
    createTextSchema({ max: MAX_ACTION_LENGTHS.tweetText }),
  ),
  donateUrl: allowBlank(httpsUrlSchema),
  petitionText: allowBlank(
    createTextSchema({ max: MAX_ACTION_LENGTHS.petitionText }),
  ),
  petitionGoal: z
    .int(GOAL_MESSAGE)
    .min(1, GOAL_MESSAGE)
    .max(MAX_PETITION_GOAL, GOAL_MESSAGE)
    .nullable(),
  deadline: instantSchema.nullable(),
});

export const actionUpdateSchema = actionContentSchema.partial();

export const newActionSchema = actionUpdateSchema.extend({
  publisherId: idSchema,
  title: actionContentSchema.shape.title,
});

export const reachRequestSchema = actionUpdateSchema.pick({
  targetMode: true,
  chamber: true,
  targetOfficialIds: true,
  tweetText: true,
});

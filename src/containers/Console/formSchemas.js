import {
  actionContentSchema,
  listUnusedFields,
} from '@townbell/common/schemas/actions.js';
import {
  applicationSchema,
  domainsSchema,
  publisherProfileSchema,
} from '@townbell/common/schemas/publishers.js';
import { z } from 'zod';

const LIST_MARKER_PATTERN = /^\s*(?:[-*•]|\d{1,2}[.)])\s+/;
// Digits, optionally in comma-separated groups of three.
const WHOLE_NUMBER_PATTERN = /^(?:\d+|\d{1,3}(?:,\d{3})+)$/;

/** Reads one text field as a list, and reports any item's error at that field. */
function createListFieldSchema(splitText, listSchema) {
  return z.string().transform((text, refinement) => {
    const items = splitText(text).filter(item => item.trim() !== '');
    const result = listSchema.safeParse(items);
    if (!result.success) {
      const [{ message }] = result.error.issues;
      refinement.addIssue({ code: 'custom', message });
    }
    return result.data;
  });
}

function splitDomains(text) {
  return text.split(/[\s,;]+/);
}

function splitTalkingPoints(text) {
  return text.split('\n').map(line => line.replace(LIST_MARKER_PATTERN, ''));
}

function parseGoal(text) {
  if (text === '') {
    return null;
  }
  return WHOLE_NUMBER_PATTERN.test(text)
    ? Number(text.replaceAll(',', ''))
    : NaN;
}

const domainsFieldSchema = createListFieldSchema(splitDomains, domainsSchema);

export const applicationFormSchema = applicationSchema.safeExtend({
  domains: domainsFieldSchema,
});

export const profileFormSchema = publisherProfileSchema.extend({
  domains: domainsFieldSchema,
});

const actionFieldsSchema = actionContentSchema.extend({
  talkingPoints: createListFieldSchema(
    splitTalkingPoints,
    actionContentSchema.shape.talkingPoints,
  ),
  petitionGoal: z
    .string()
    .trim()
    .transform(parseGoal)
    .pipe(actionContentSchema.shape.petitionGoal),
});

// The field of a deselected method is hidden, so its error could not be corrected.
function clearInvalidHiddenFields(values) {
  const blankEntries = listUnusedFields(values.methods)
    .filter(
      field =>
        !actionFieldsSchema.shape[field].safeParse(values[field]).success,
    )
    .map(field => [field, '']);
  return { ...values, ...Object.fromEntries(blankEntries) };
}

export const actionFormSchema = z.preprocess(
  clearInvalidHiddenFields,
  actionFieldsSchema,
);

/** The inverse of actionFormSchema. */
export function convertToFormValues(action) {
  const entries = Object.keys(actionContentSchema.shape).map(field => [
    field,
    action[field] ?? '',
  ]);
  return {
    ...Object.fromEntries(entries),
    talkingPoints: action.talkingPoints.join('\n'),
    petitionGoal: String(action.petitionGoal ?? ''),
    deadline: action.deadline,
  };
}

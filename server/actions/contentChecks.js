import { CONTACT_METHODS } from '@townbell/common/constants.js';
import { LETTER_METHODS } from '@townbell/common/letters.js';
import {
  findUnknownPlaceholders,
  PLACEHOLDERS,
} from '@townbell/common/placeholders.js';
import { formatList } from '@townbell/common/text.js';

// The texts that methods need. Placeholders are filled only in templates.
const METHOD_TEXTS = {
  script: {
    methods: ['call'],
    isTemplate: true,
    missingMessage: 'Write what callers should say.',
  },
  emailSubject: {
    methods: ['email'],
    isTemplate: true,
    missingMessage: 'Write a subject for the email.',
  },
  letterTemplate: {
    methods: LETTER_METHODS,
    isTemplate: true,
    missingMessage: 'Write the letter that people will send.',
  },
  tweetText: {
    methods: ['tweet'],
    isTemplate: true,
    missingMessage: 'Write the tweet that people will post.',
  },
  petitionText: {
    methods: ['petition'],
    isTemplate: false,
    missingMessage: 'Write the petition that people will sign.',
  },
};

export function hasAnyMethod(action, methods) {
  return methods.some(method => action.methods.includes(method));
}

export function hasSpecificTargets(action) {
  return (
    action.targetMode === 'specific' && hasAnyMethod(action, CONTACT_METHODS)
  );
}

function hasStrayBrace(template) {
  const remainder = PLACEHOLDERS.reduce(
    (text, placeholder) => text.replaceAll(placeholder, ' '),
    template,
  );
  return /[{}]/.test(remainder);
}

function findTemplateError(template) {
  const [unknownPlaceholder] = findUnknownPlaceholders(template);
  if (unknownPlaceholder) {
    return `${unknownPlaceholder} isn't a placeholder. You can use ${formatList(PLACEHOLDERS)}.`;
  }
  if (hasStrayBrace(template)) {
    return 'There is an extra or missing brace. Write placeholders like {name}.';
  }
  return null;
}

function findPlainTextError(text) {
  const placeholder = PLACEHOLDERS.find(candidate => text.includes(candidate));
  return placeholder
    ? `${placeholder} isn't filled in here. Placeholders work in scripts, letters and tweets.`
    : null;
}

function findMethodTextError(text, { isTemplate, missingMessage }) {
  if (text === null) {
    return missingMessage;
  }
  return isTemplate ? findTemplateError(text) : findPlainTextError(text);
}

/** Returns a message, or null, for each text field that readers of `action` see. */
export function findTextErrors(action) {
  const errors = {
    title: findPlainTextError(action.title),
    body: findPlainTextError(action.body),
    talkingPoints: findPlainTextError(action.talkingPoints.join('\n')),
  };
  for (const [field, rule] of Object.entries(METHOD_TEXTS)) {
    if (hasAnyMethod(action, rule.methods)) {
      errors[field] = findMethodTextError(action[field], rule);
    }
  }
  return errors;
}

import { findFaxTextError } from '@townbell/common/faxText.js';
import {
  buildLetterDraft,
  findLetterLengthError,
  LETTER_METHODS,
  MIN_LETTER_LENGTH,
} from '@townbell/common/letters.js';
import { countCharacters } from '@townbell/common/text.js';

import { hasAnyMethod } from './contentChecks.js';
import { LONGEST_OFFICIAL, LONGEST_USER } from './longestValues.js';

function findPrintError(action, text) {
  return action.methods.includes('fax') && text !== null
    ? findFaxTextError(text)
    : null;
}

/** A fax prints the subject as its "Re:" line. */
export function findSubjectError(action) {
  return findPrintError(action, action.emailSubject);
}

/** Returns why a user could not send the prefilled letter unedited, or null. */
export function findLetterError(action) {
  if (!hasAnyMethod(action, LETTER_METHODS)) {
    return null;
  }
  const { body } = buildLetterDraft(action, {
    user: LONGEST_USER,
    official: LONGEST_OFFICIAL,
  });
  if (countCharacters(body) < MIN_LETTER_LENGTH) {
    return `Use at least ${MIN_LETTER_LENGTH} characters, besides the greeting and sign-off.`;
  }
  return (
    findLetterLengthError(body, {
      user: LONGEST_USER,
      officials: [LONGEST_OFFICIAL],
    }) ?? findPrintError(action, action.letterTemplate)
  );
}

import { findFaxTextError } from '@townbell/common/faxText.js';
import { findLetterLengthError } from '@townbell/common/letters.js';

import { requireDisplayName } from '../accounts/users.js';
import { ApiError } from '../platform/errors.js';

function requirePrintable(field, text, advice) {
  const message = findFaxTextError(text, advice);
  if (message) {
    throw new ApiError('invalid_input', { fields: { [field]: message } });
  }
}

function requirePrintableNames({ user, officials }) {
  requirePrintable(
    'displayName',
    user.displayName,
    'Change your name to send one.',
  );
  requirePrintable(
    'street',
    user.street ?? '',
    'Change your street address to send one.',
  );
  officials.forEach(({ name, lastName }) =>
    requirePrintable(
      'officialIds',
      `${name} ${lastName}`,
      `Contact ${name} another way.`,
    ),
  );
}

export function requireSignOffFields(user) {
  requireDisplayName(user);
  if (!user.zip) {
    throw new ApiError('profile_incomplete', {
      fields: { zip: 'Add your ZIP code first.' },
    });
  }
}

/** Applies the rules that depend on the sender and the recipients. */
export function validateLetterContent(letter) {
  const lengthError = findLetterLengthError(letter.body, letter);
  if (lengthError) {
    throw new ApiError('invalid_input', { fields: { body: lengthError } });
  }
  if (letter.method === 'fax') {
    requirePrintableNames(letter);
  }
}

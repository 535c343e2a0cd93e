import { findLetterLengthError } from '@townbell/common/letters.js';
import { formatList } from '@townbell/common/text.js';

import { requireDisplayName } from '../accounts/users.js';
import { ApiError } from '../platform/errors.js';
import { findUnprintableCharacters } from './faxFonts.js';

const MAX_NAMED_CHARACTERS = 5;

function formatCharacters(characters) {
  const names = characters
    .slice(0, MAX_NAMED_CHARACTERS)
    .map(character => `“${character}”`);
  const otherCount = characters.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names);
}

function requirePrintable({ user, officials, subject, body }) {
  const officialNames = officials
    .map(({ name, lastName }) => `${name} ${lastName}`)
    .join(' ');
  const sources = [
    ['body', body, 'your letter. Edit it and send again'],
    ['subject', subject, 'the subject. Edit it and send again'],
    ['displayName', user.displayName, 'your name. Change it under Me'],
    ['street', user.street, 'your address. Change it under Me'],
    ['officialIds', officialNames, "an official's name. Call them instead"],
  ];
  const fields = {};
  for (const [field, text, location] of sources) {
    const characters = findUnprintableCharacters(text ?? '');
    if (characters.length > 0) {
      fields[field] =
        `A fax can't print ${formatCharacters(characters)} in ${location}.`;
    }
  }
  if (Object.keys(fields).length > 0) {
    throw new ApiError('invalid_input', { fields });
  }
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
    requirePrintable(letter);
  }
}

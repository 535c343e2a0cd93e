import { formatOfficialSalutation } from './officials.js';
import { fillTemplate } from './placeholders.js';
import { countCharacters, formatCount, formatQuantity } from './text.js';

export const LETTER_METHODS = ['email', 'fax'];
export const LETTER_STATUSES = ['queued', 'sent', 'failed'];

/** Applies to the text that the user wrote. */
export const MIN_LETTER_LENGTH = 20;
/** Applies to the whole letter, with its greeting and sign-off. */
export const MAX_LETTER_LENGTH = 5000;
/** Counts each recipient, across email and fax. */
export const MAX_LETTERS_PER_HOUR = 10;

// One draft goes to several officials, so it holds readable markers in place
// of the placeholders that differ between recipients.
const MARKER_BY_PLACEHOLDER = {
  '{official}': '[name of official]',
  '{handle}': '[handle of official]',
};

// composeLetter adds both of these, so a draft leaves out the template's own.
const TEMPLATE_GREETING_PATTERN = /^Dear \{official\}[,:]? *\n/;
const TEMPLATE_SIGN_OFF_PATTERN =
  /\n(?:[\w ]{1,24},\s+)?\{name\}(?:[\s,]+(?:ZIP )?\{zip\})?$/;

const OWN_GREETING_PATTERN =
  /^(?:(?:dear|hello|hi|greetings)[\s,]|(?:\[name of official\]|\{official\})[,:])/i;

function prefillText(template, { user, official }) {
  const markedTemplate = Object.entries(MARKER_BY_PLACEHOLDER).reduce(
    (text, [placeholder, marker]) => text.replaceAll(placeholder, marker),
    template,
  );
  return fillTemplate(markedTemplate, { user, official }).trim();
}

/** Returns the `{ subject, body }` that `user` starts from, for any recipient. */
export function buildLetterDraft(action, { user, official }) {
  const bodyTemplate = action.letterTemplate
    .replace(TEMPLATE_GREETING_PATTERN, '')
    .replace(TEMPLATE_SIGN_OFF_PATTERN, '');
  return {
    subject: prefillText(action.emailSubject ?? '', { user, official }),
    body: prefillText(bodyTemplate, { user, official }),
  };
}

/** Lists the markers that occur in `text`. */
export function findMarkers(text) {
  return Object.values(MARKER_BY_PLACEHOLDER).filter(marker =>
    text.includes(marker),
  );
}

/** Fills the markers in `text`, and the placeholders they stand for. */
export function fillMarkers(text, { user, official }) {
  return Object.entries(MARKER_BY_PLACEHOLDER).reduce(
    (filledText, [placeholder, marker]) => {
      const getValue = () => fillTemplate(placeholder, { user, official });
      return filledText
        .replaceAll(placeholder, getValue)
        .replaceAll(marker, getValue);
    },
    text,
  );
}

/** Returns "Dear Senator Okafor,", or null if `body` opens with a greeting. */
export function buildGreeting(body, official) {
  return OWN_GREETING_PATTERN.test(body.trim())
    ? null
    : `Dear ${formatOfficialSalutation(official)},`;
}

export function buildSignOff({ displayName, street, state, zip }) {
  const postalLine = `${state ?? 'ZIP'} ${zip}`;
  return ['Sincerely,', displayName, street, postalLine]
    .filter(Boolean)
    .join('\n');
}

/** Returns the whole text that `official` receives. */
export function composeLetter(body, { user, official }) {
  return [
    buildGreeting(body, official),
    fillMarkers(body.trim(), { user, official }),
    buildSignOff(user),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the length of the longest letter that one of `officials` receives. */
export function measureLetter(body, { user, officials }) {
  const lengths = officials.map(official =>
    countCharacters(composeLetter(body, { user, official })),
  );
  return Math.max(0, ...lengths);
}

/** Returns a message if the whole letter exceeds MAX_LETTER_LENGTH, else null. */
export function findLetterLengthError(body, { user, officials }) {
  const excess = measureLetter(body, { user, officials }) - MAX_LETTER_LENGTH;
  return excess > 0
    ? `Cut ${formatQuantity(excess, 'character')}. A letter holds ${formatCount(MAX_LETTER_LENGTH)}, with its greeting and sign-off.`
    : null;
}

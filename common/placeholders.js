import { formatOfficialSalutation } from './officials.js';

export const PLACEHOLDERS = ['{name}', '{zip}', '{official}', '{handle}'];

const PLACEHOLDER_PATTERN = /(\{[^{}\n]*\})/g;

export function findUnknownPlaceholders(template) {
  const placeholders = template.match(PLACEHOLDER_PATTERN) ?? [];
  return [...new Set(placeholders)].filter(
    placeholder => !PLACEHOLDERS.includes(placeholder),
  );
}

function getPlaceholderValues(user, official) {
  const salutation = formatOfficialSalutation(official);
  return new Map([
    ['{name}', user.displayName ?? '[your name]'],
    ['{zip}', user.zip ?? '[your ZIP]'],
    ['{official}', salutation],
    [
      '{handle}',
      official.socialHandle ? `@${official.socialHandle}` : salutation,
    ],
  ]);
}

/**
 * Fills `template` and returns `{ text, isFilled }` segments. Values are
 * inserted in one pass, so a value that contains a placeholder stays literal.
 */
export function fillTemplateSegments(template, { user, official }) {
  const values = getPlaceholderValues(user, official);
  return template.split(PLACEHOLDER_PATTERN).map(segment => ({
    text: values.get(segment) ?? segment,
    isFilled: values.has(segment),
  }));
}

export function fillTemplate(template, { user, official }) {
  return fillTemplateSegments(template, { user, official })
    .map(segment => segment.text)
    .join('');
}

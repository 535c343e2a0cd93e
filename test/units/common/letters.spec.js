import {
  buildLetterDraft,
  buildSignOff,
  composeLetter,
} from '@townbell/common/letters.js';
import { fillTemplate, PLACEHOLDERS } from '@townbell/common/placeholders.js';
import fc from 'fast-check';

const user = {
  displayName: 'Sam Rivera',
  street: null,
  state: 'MA',
  zip: '01223',
};
const official = {
  lastName: 'Okafor',
  chamber: 'senate',
  state: 'MA',
  socialHandle: 'SenOkafor',
};
const people = { user, official };

const templateArbitrary = fc
  .array(fc.constantFrom(...PLACEHOLDERS, 'vote', '$&', ' ', '\n'))
  .map(parts => `Please ${parts.join('')} today.`);

function buildDraftBody(letterTemplate, sender = user) {
  const action = { letterTemplate, emailSubject: null };
  return buildLetterDraft(action, { user: sender, official }).body;
}

test.each([
  ['Dear {official},\n\nVote no.', 'Vote no.'],
  ['Vote no.\n\nSincerely,\n{name}', 'Vote no.'],
  ['Vote no.\n\nThank you,\n{name}, {zip}', 'Vote no.'],
  ['I am {name} in {zip}.', 'I am Sam Rivera in 01223.'],
  ['Vote no, {official}.', 'Vote no, [name of official].'],
])('the draft of %j is %j', (template, expected) => {
  expect(buildDraftBody(template)).toBe(expected);
});

test.each([
  ['Vote no.', 'Dear Senator Okafor,\n\nVote no.'],
  ['Highways matter.', 'Dear Senator Okafor,\n\nHighways matter.'],
  ['Dear {official},\n\nVote no.', 'Dear Senator Okafor,\n\nVote no.'],
  ['Hello Senator,\nVote no.', 'Hello Senator,\nVote no.'],
])('the letter for %j has one greeting', (body, expected) => {
  expect(composeLetter(body, people)).toBe(
    `${expected}\n\n${buildSignOff(user)}`,
  );
});

test('a sign-off without a state labels the ZIP', () => {
  expect(buildSignOff({ ...user, state: null })).toBe(
    'Sincerely,\nSam Rivera\nZIP 01223',
  );
});

test('field case: a user named "$1 $& {zip}" appears so in a letter', () => {
  const sender = { ...user, displayName: '$1 $& {zip}' };
  const body = buildDraftBody('I am {name}.', sender);

  expect(composeLetter(body, { user: sender, official })).toContain(
    'I am $1 $& {zip}.\n\nSincerely,\n$1 $& {zip}\n',
  );
});

test('a draft never shows a raw placeholder', () => {
  fc.assert(
    fc.property(templateArbitrary, template => {
      expect(buildDraftBody(template)).not.toMatch(/[{}]/);
    }),
  );
});

test('an unedited draft reaches the official as the filled template', () => {
  fc.assert(
    fc.property(templateArbitrary, template => {
      expect(composeLetter(buildDraftBody(template), people)).toContain(
        fillTemplate(template, people),
      );
    }),
  );
});

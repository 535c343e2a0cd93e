import { METHODS } from '@townbell/common/constants.js';
import fc from 'fast-check';

import { ACTION_CONTENT } from '../../support/fixtures/actions.js';
import {
  createNewYorkDelegation,
  createOfficial,
} from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { setUpTestServer } from '../../support/testServer.js';

// " @SenMarchetti", the longest mention in the directory, is 14 characters.
const MAX_TWEET_TEXT_LENGTH = 280 - 14;

const server = setUpTestServer();

let publisher;

beforeAll(async () => {
  await createNewYorkDelegation(server);
  publisher = await createPublisher(server);
});

/** Returns the field errors from publishing ACTION_CONTENT with `overrides`. */
async function getPublishErrors(overrides) {
  const { body: draft } = await publisher.editor
    .post('/v1/actions', {
      ...ACTION_CONTENT,
      publisherId: publisher.id,
      ...overrides,
    })
    .expect(201);
  const { ok, body } = await publisher.editor.post(
    `/v1/actions/${draft.id}/publish`,
  );
  return ok ? null : body.error.fields;
}

test.each([
  ['methods', [], 'at least one way'],
  ['script', ' ', 'what callers should say'],
  ['script', 'Hello, {senator}', "{senator} isn't a placeholder"],
  ['script', 'I am {Name}', "{Name} isn't a placeholder"],
  ['script', 'I am {{name}}', 'brace'],
  ['script', 'I am {name', 'brace'],
  ['title', 'Call {official}', "isn't filled in here"],
  ['talkingPoints', ['I live in {zip}'], "isn't filled in here"],
  ['emailSubject', null, 'subject'],
  ['letterTemplate', null, 'Write the letter'],
  ['letterTemplate', 'Vote no.', 'at least 20'],
  [
    'letterTemplate',
    'Dear {official},\nVote no.\nSincerely,\n{name}',
    'at least 20',
  ],
  ['letterTemplate', 'Please protect our water 🚰', 'A fax can'],
  ['emailSubject', 'Water 🚰', 'A fax can'],
  ['tweetText', null, 'Write the tweet'],
  ['petitionText', null, 'Write the petition'],
  ['donateUrl', null, 'donation page'],
  ['donateUrl', 'https://notcleanwater.test/', 'approved donation domain'],
  [
    'donateUrl',
    'https://cleanwater.test.other.test/',
    'approved donation domain',
  ],
  [
    'donateUrl',
    'https://other.test/@cleanwater.test',
    'approved donation domain',
  ],
  ['deadline', '2020-01-01T00:00:00Z', 'in the future'],
])(
  '%s = %j blocks publishing at that field',
  async (field, value, expectedText) => {
    expect(await getPublishErrors({ [field]: value })).toEqual({
      [field]: expect.stringContaining(expectedText),
    });
  },
);

test('every failing field is reported in one response', async () => {
  const errors = await getPublishErrors({ script: null, donateUrl: null });

  expect(Object.keys(errors)).toEqual(['script', 'donateUrl']);
});

test('any set of methods requires exactly its own fields', async () => {
  const fieldsByMethod = {
    call: ['script'],
    email: ['emailSubject', 'letterTemplate'],
    fax: ['letterTemplate'],
    tweet: ['tweetText'],
    petition: ['petitionText'],
    donate: ['donateUrl'],
  };
  const listFields = methods => [
    ...new Set(methods.flatMap(method => fieldsByMethod[method])),
  ];

  const property = fc.asyncProperty(
    fc.subarray(METHODS, { minLength: 1 }),
    fc.subarray(listFields(METHODS)),
    async (methods, nullFields) => {
      const overrides = Object.fromEntries(
        nullFields.map(field => [field, null]),
      );
      const expectedFields = listFields(methods).filter(field =>
        nullFields.includes(field),
      );

      const errors = await getPublishErrors({ methods, ...overrides });

      expect(errors && Object.keys(errors)).toEqual(
        expectedFields.length > 0 ? expectedFields : null,
      );
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('the text of a method that is not offered is not checked', async () => {
  expect(
    await getPublishErrors({ methods: ['petition'], script: '{unknown}' }),
  ).toBeNull();
});

test('a letter that is too long once filled blocks publishing', async () => {
  const errors = await getPublishErrors({
    letterTemplate: '{name} '.repeat(200),
  });

  expect(errors.letterTemplate).toContain('A letter holds 5,000');
});

test('emoji are allowed in a letter that is not faxed', async () => {
  const errors = await getPublishErrors({
    methods: ['email'],
    letterTemplate: 'Please protect our water 🚰',
  });

  expect(errors).toBeNull();
});

describe('specific targets', () => {
  test('must not be empty', async () => {
    expect(await getPublishErrors({ targetMode: 'specific' })).toEqual({
      targetOfficialIds: 'Choose at least one official.',
    });
  });

  test('must be active', async () => {
    const official = await createOfficial(server, { active: false });

    const errors = await getPublishErrors({
      targetMode: 'specific',
      targetOfficialIds: [official.id],
    });

    expect(errors.targetOfficialIds).toContain('no longer in office');
  });
});

describe('tweet weight', () => {
  test.each([
    ['exactly 280 with the longest handle', 'x'.repeat(MAX_TWEET_TEXT_LENGTH)],
    ['a long link, which weighs 23', `https://example.org/${'x'.repeat(255)}`],
  ])('accepts %s', async (description, tweetText) => {
    expect(await getPublishErrors({ tweetText })).toBeNull();
  });

  test.each([
    ['one character too many', 'x'.repeat(MAX_TWEET_TEXT_LENGTH + 1), 281],
    ['emoji, which weigh 2', '🚰'.repeat(134), 282],
    ['a short link, which weighs 23', `${'x'.repeat(250)} https://a.org`, 288],
    ['the longest name', `{name}${'x'.repeat(190)}`, 284],
  ])(
    'refuses an overflow from %s',
    async (description, tweetText, expectedWeight) => {
      const errors = await getPublishErrors({ tweetText });

      expect(errors.tweetText).toContain(`up to ${expectedWeight} `);
    },
  );
});

import { buildTweetText, buildTweetUrl } from '@townbell/common/tweets.js';
import fc from 'fast-check';

const user = { displayName: 'Sam Rivera', zip: '10001' };
const official = {
  lastName: 'Raman',
  chamber: 'house',
  state: 'NY',
  socialHandle: 'RepRaman',
};

test.each([
  ['Vote no, {handle}.', 'Vote no, @RepRaman.'],
  ['Vote no.', 'Vote no. @RepRaman'],
  ['Vote no, @{handle}', 'Vote no, @RepRaman'],
  ['{handle} vote no', '.@RepRaman vote no'],
  ['Vote no, @repraman!', 'Vote no, @RepRaman!'],
  ['Ask @RepRamanPress', 'Ask @RepRamanPress @RepRaman'],
  ['Hi {handle}. Why, {handle}?', 'Hi @RepRaman. Why, Representative Raman?'],
])('"%s" becomes "%s"', (template, expectedText) => {
  expect(buildTweetText(template, { user, official })).toBe(expectedText);
});

test('any template mentions the handle exactly once', () => {
  const wordArbitrary = fc.constantFrom(
    '{handle}',
    '@{handle}',
    '@RepRaman',
    '{official}',
    '{name}',
    'vote',
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary, { minLength: 1 }), words => {
      const text = buildTweetText(words.join(' '), { user, official });
      expect(text.match(/@+\w*/g)).toEqual(['@RepRaman']);
    }),
  );
});

test('any text survives the composer URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(new URL(buildTweetUrl(text)).searchParams.get('text')).toBe(text);
    }),
    { examples: [['Vote no & say why #CleanWater 100%']] },
  );
});

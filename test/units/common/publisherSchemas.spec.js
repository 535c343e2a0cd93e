import {
  domainsSchema,
  publisherUpdateSchema,
} from '@townbell/common/schemas/publishers.js';
import { isAllowedDonationUrl } from '@townbell/common/urls.js';
import fc from 'fast-check';

test.each([
  [[' Example.ORG '], ['example.org']],
  [['https://give.example.org/donate?ref=app'], ['give.example.org']],
  [['example.org/donate'], ['example.org']],
  [
    ['b.org', 'a.org', 'https://b.org'],
    ['a.org', 'b.org'],
  ],
])('domains %j are read as %j', (input, expectedDomains) => {
  expect(domainsSchema.parse(input)).toEqual(expectedDomains);
});

test.each([
  'org',
  '*.example.org',
  'name@example.org',
  '192.0.2.1',
  'http://example.org',
  'two words.org',
])('domain %j is refused with a message that quotes it', text => {
  expect(domainsSchema.safeParse([text]).error.issues[0].message).toContain(
    text,
  );
});

test('the domain read from a pasted URL allows that URL', () => {
  const property = fc.property(
    fc.domain({ size: 'xsmall' }),
    fc.webPath({ size: 'xsmall' }),
    (domain, path) => {
      const url = `https://${domain}${path}`;
      expect(isAllowedDonationUrl(url, domainsSchema.parse([url]))).toBe(true);
    },
  );
  fc.assert(property);
});

test('a website without a scheme gets https', () => {
  expect(publisherUpdateSchema.parse({ website: 'example.org' })).toEqual({
    website: 'https://example.org/',
  });
});

test('a single word is refused as a website', () => {
  const result = publisherUpdateSchema.safeParse({ website: 'none' });
  expect(result.success).toBe(false);
});

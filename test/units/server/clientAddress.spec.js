import fc from 'fast-check';

import { getClientKey } from '../../../server/platform/clientAddress.js';

function getKey({ remoteAddress, forwardedFor, trustedProxyCount = 0 }) {
  const request = {
    socket: { remoteAddress },
    headers: { 'x-forwarded-for': forwardedFor },
  };
  return getClientKey(request, { trustedProxyCount });
}

test.each([
  [0, '192.0.2.1', '127.0.0.1'],
  [1, undefined, '127.0.0.1'],
  [1, '192.0.2.9, 192.0.2.1', '192.0.2.1'],
  [2, '192.0.2.9, 192.0.2.1, 198.51.100.1', '192.0.2.1'],
  [1, '192.0.2.1:50000', '192.0.2.1'],
  [1, '::ffff:192.0.2.1', '192.0.2.1'],
  [1, '[2001:db8::1]:50000', '2001:db8::1'],
  [1, '2001:DB8:0:0:ffff::2', '2001:db8::1'],
])(
  'with %i proxies, X-Forwarded-For "%s" counts as %s',
  (trustedProxyCount, forwardedFor, expectedAddress) => {
    expect(
      getKey({ remoteAddress: '127.0.0.1', forwardedFor, trustedProxyCount }),
    ).toBe(getKey({ remoteAddress: expectedAddress }));
  },
);

test('IPv4 clients of a dual-stack listener have different keys', () => {
  expect(getKey({ remoteAddress: '::ffff:192.0.2.1' })).not.toBe(
    getKey({ remoteAddress: '::ffff:192.0.2.2' }),
  );
});

test('a closed connection and an invalid address share one key', () => {
  expect(getKey({ remoteAddress: undefined })).toBe(
    getKey({ remoteAddress: 'invalid' }),
  );
});

test('any X-Forwarded-For gives a key', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.ipV4Extended(), fc.ipV6()),
      forwardedFor => {
        expect(getKey({ forwardedFor, trustedProxyCount: 1 })).toMatch(
          /^[\w-]{43}$/,
        );
      },
    ),
  );
});

import { expect, test } from 'vitest';

import { getClientKey } from '../../src/http/clientKey.js';

const PROXY_ADDRESS = '198.51.100.1';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::'],
  ['fe80::1%eth0', 'fe80::'],
])('remote address %s has key %s', (remoteAddress, expectedKey) => {
  const key = getClientKey({ remoteAddress, forwardedFor: undefined, trustedProxyCount: 0 });

  expect(key).toBe(expectedKey);
});

test.each([
  [1, '192.0.2.9, 192.0.2.1', '192.0.2.1'],
  [2, '192.0.2.9, 192.0.2.1, 198.51.100.2', '192.0.2.1'],
  [2, '192.0.2.1', PROXY_ADDRESS],
  [1, 'unknown', PROXY_ADDRESS],
  [1, undefined, PROXY_ADDRESS],
])(
  'with %i proxies, X-Forwarded-For %j has key %s',
  (trustedProxyCount, forwardedFor, expectedKey) => {
    const key = getClientKey({ remoteAddress: PROXY_ADDRESS, forwardedFor, trustedProxyCount });

    expect(key).toBe(expectedKey);
  },
);

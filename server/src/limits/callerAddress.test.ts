import { expect, it } from 'vitest';
import { callerAddress } from './callerAddress';

const SOCKET = '192.0.2.1';

it.each([
  ['ignores the header by default', '203.0.113.9', 0, SOCKET],
  ['counts hops from the right', '198.51.100.7, 203.0.113.9', 1, '203.0.113.9'],
  [
    'passes over our own proxies',
    'x, 203.0.113.9, 192.0.2.2',
    2,
    '203.0.113.9',
  ],
  ['drops a port', '203.0.113.9:4711', 1, '203.0.113.9'],
  ['unwraps IPv4 in IPv6', '[::ffff:203.0.113.9]:4711', 1, '203.0.113.9'],
  ['uses the socket without a header', undefined, 1, SOCKET],
  ['uses the socket for a short chain', '203.0.113.9', 2, SOCKET],
  ['uses the socket for a non-address', 'unknown', 1, SOCKET],
])('%s', (_, header, hops, expected) => {
  expect(callerAddress(SOCKET, header, hops)).toBe(expected);
});

it('counts an IPv6 /64 as one caller', () => {
  const of = (address: string) => callerAddress(address, undefined, 0);
  expect(of('2001:db8:0:1::1')).toBe(of('2001:DB8:0:1:ffff::2'));
  expect(of('2001:db8:0:1::1')).not.toBe(of('2001:db8:0:2::1'));
});

// Plain values only: nothing here resolves a name or opens a socket.
import { expect, test } from 'vitest';
import { checkAddress, isAllowedHost, isPublicIp } from '../addresses';

test.each([
  '0.0.0.0',
  '127.8.9.1',
  '10.1.2.3',
  '172.31.0.1',
  '192.168.1.1',
  '169.254.7.7',
  '100.64.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '198.18.0.1',
  '::',
  '::1',
  'fe80::1',
  'fd12::1',
  'fec0::1',
  '::ffff:10.0.0.1',
  '::a00:1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  'ff02::1',
])('%s is not public', (ip) => expect(isPublicIp(ip)).toBe(false));

test.each(['93.184.215.14', '172.32.0.1', '2606:2800::1', '::ffff:93.184.215.14'])(
  '%s is public',
  (ip) => expect(isPublicIp(ip)).toBe(true),
);

test.each([
  'http://0x7f.1/',
  'http://2130706433/',
  'http://[::ffff:7f00:1]/',
  'http://a@10.0.0.1/',
])('another spelling of a private address is refused: %s', (address) =>
  expect(() => checkAddress(address, [])).toThrow('private network'),
);

test.each(['file:///a', 'ftp://example.com/', 'data:,a', 'example.com', ''])(
  'only http and https pass: "%s"',
  (address) => expect(() => checkAddress(address, [])).toThrow('starts with https://'),
);

test('an allowed host matches whole, in any case, and on its port if it names one', () => {
  const allowed = (address) => isAllowedHost(new URL(address), ['Intranet', '10.0.0.5:80']);
  expect(['https://intranet:8443/', 'http://10.0.0.5/'].map(allowed)).toEqual([true, true]);
  expect(['http://intranet.example/', 'https://10.0.0.5/'].map(allowed)).toEqual([false, false]);
});

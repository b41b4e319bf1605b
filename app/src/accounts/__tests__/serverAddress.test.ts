import { serverAddress } from '../serverAddress';

test.each([
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  [' HTTP://192.168.1.20:8080/app/ ', 'http://192.168.1.20:8080'],
  ['Signage.Example.com', 'https://signage.example.com'],
  ['http://signage.example.com/player?x=1', 'http://signage.example.com'],
  ['office-pc.local:8080', 'http://office-pc.local:8080'],
  ['office-pc.lan', 'http://office-pc.lan'],
  ['office-pc', 'http://office-pc'],
  ['[fd00::1]:8080', 'http://[fd00::1]:8080'],
])('%j means %s', (typed, address) => expect(serverAddress.parse(typed)).toBe(address));

test.each(['', 'my server', 'ftp://example.com', 'name@example.com', 'https://'])(
  '%j is refused with an example',
  (typed) => {
    expect(serverAddress.safeParse(typed).error.issues[0].message).toContain('such as');
  },
);

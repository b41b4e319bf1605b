import { pathOfLink } from '../incomingLink';

test.each([
  ['signage://magic?token=a', 'magic?token=a'],
  ['signage:///app/pair?code=K7M2QX', 'pair?code=K7M2QX'],
  ['exp://192.168.1.20:8081/--/alerts', 'alerts'],
  ['exp://192.168.1.20:8081', ''],
  ['https://signage.example.com/app/apps', 'apps'],
  ['signage://apps', 'apps'],
  ['/app?location_id=1', '?location_id=1'],
])('%s opens %j', (link, path) => expect(pathOfLink(link)).toBe(path));

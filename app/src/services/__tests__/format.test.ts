import { Settings } from 'luxon';
import { formatAgo, formatBytes, formatMoment, formatTime } from '../format';
import { t } from '../i18n';

const NOW = Date.parse('2027-02-14T12:00:00Z');

beforeAll(() =>
  Object.assign(Settings, { now: () => NOW, defaultZone: 'Europe/London', defaultLocale: 'en-GB' }),
);

test('a time is the location’s, with its zone only where the phone’s differs', () => {
  expect(formatMoment(NOW, 'Europe/Lisbon')).toBe('12:00');
  expect(formatMoment(NOW, 'Asia/Tokyo')).toBe('21:00 GMT+9');
  expect(formatMoment('2027-02-12T12:00:00Z')).toBe('12 Feb, 12:00');
});

test('a zone that an old phone lacks is read by its former name', () => {
  const { DateTimeFormat } = Intl;
  const old = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  expect(formatMoment(NOW, 'Europe/Kyiv')).toBe('14:00 EET');
  old.mockRestore();
});

test('plurals and thousands need no more of Intl than Hermes has', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect([1, 1000].map((count) => t('screens.count', { count }))).toEqual([
    '1 screen',
    '1,000 screens',
  ]);
});

test('every time is on the same kind of clock, the phone’s', () => {
  const times = () =>
    [formatTime('06:00'), formatTime('24:00'), formatMoment('2027-02-14T06:00:00Z')].map((time) =>
      time.replace(/\s/g, ' '),
    );
  expect(times()).toEqual(['06:00', '24:00', '06:00']);
  Settings.defaultLocale = 'en-US';
  expect(times()).toEqual(['6:00 AM', '12:00 AM', '6:00 AM']);
  Settings.defaultLocale = 'en-GB';
});

test('an age is never negative, whatever the phone’s clock says', () => {
  expect([-90, 20, 360, 90_000].map((seconds) => formatAgo(NOW - seconds * 1000, NOW))).toEqual([
    'just now',
    'just now',
    '6 min ago',
    '1 d ago',
  ]);
});

test('sizes read as the upload limits do', () => {
  expect([0, 1536, 50 * 1024 ** 2, 2 * 1024 ** 3].map(formatBytes)).toEqual([
    '0 B',
    '1.5 KB',
    '50 MB',
    '2 GB',
  ]);
});

import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Clock, knownZone } from '../clock';

const SERVER = Date.parse('2027-03-01T12:00:00Z');
const HOUR = 3_600_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function synced(deviceTime) {
  vi.setSystemTime(deviceTime);
  const clock = new Clock();
  clock.correct(SERVER - 50, 100);
  return clock;
}

test.each(['2017-01-01', '2027-03-01T11:00:00Z', '2035-01-01'])(
  'O3: a device whose clock says %s follows the server’s, also after a night switched off',
  (deviceTime) => {
    const clock = synced(Date.parse(deviceTime));
    expect(clock.now()).toBe(SERVER);
    vi.advanceTimersByTime(10 * HOUR);
    expect(new Clock(clock.state).now()).toBe(SERVER + 10 * HOUR);
  },
);

test('O3: a clock that a power cut put back carries on from the last known time', () => {
  const { state } = synced(SERVER);
  vi.setSystemTime(Date.parse('2017-01-01'));
  const clock = new Clock(state);
  expect(clock.now()).toBe(SERVER);
  vi.advanceTimersByTime(HOUR);
  expect(clock.now()).toBe(SERVER + HOUR);
});

test('an unset clock that is set while the server is away is not corrected twice', () => {
  const clock = synced(Date.parse('2017-01-01'));
  vi.setSystemTime(SERVER + HOUR);
  expect(clock.now()).toBe(SERVER + HOUR);
});

test('time never runs backwards, whatever the device’s clock does, until the server says so', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 2 * SERVER }), { minLength: 1 }), (readings) => {
      const clock = synced(readings[0]);
      let last = SERVER;
      for (const reading of readings) {
        vi.setSystemTime(reading);
        expect(clock.now()).toBeGreaterThanOrEqual(last);
        last = clock.now();
      }
      clock.correct(SERVER, 0);
      expect(clock.now()).toBe(SERVER);
    }),
    { seed: 7 },
  );
});

test('a zone that the browser does not know gives way to the device’s', () => {
  expect(knownZone('Asia/Tokyo')).toBe('Asia/Tokyo');
  expect(knownZone('Mars/Olympus')).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

import { expect, test } from 'vitest';
import { dataAge } from '../age';
import { THEMES } from '../themes';

function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(THEMES))(
  'text in %s has a contrast of 4.5',
  (_, { ground, panel, ...tones }) => {
    for (const tone of Object.values(tones)) {
      for (const surface of [ground, panel]) {
        const [dark, light] = [luminance(tone), luminance(surface)].sort((a, b) => a - b);
        expect((light + 0.05) / (dark + 0.05), `${tone} on ${surface}`).toBeGreaterThanOrEqual(4.5);
      }
    }
  },
);

test("data's age is given when it is stale or the screen is offline", () => {
  const after = (minutes, online) => dataAge({ fetchedAt: 0, now: minutes * 60_000, online }, 600);
  expect(after(5, true)).toBeNull();
  expect(after(5, false)).toBe('Updated 5 minutes ago');
  expect(after(61, true)).toBe('Updated 1 hour ago');
  expect(after(3000, true)).toBe('Updated 2 days ago');
});

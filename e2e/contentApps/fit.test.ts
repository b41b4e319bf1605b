import { catalogue, findApp } from '@signage/content-apps/catalogue';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { LAUNCH_OPTIONS } from '../support/browser';
import { openRenderer } from './renderer';
import { startSamples } from './samples';

const SCREEN = { width: 1920, height: 1080 };
const ZONES = [
  { w: 1920, h: 1080 },
  { w: 608, h: 1080 },
  { w: 480, h: 270 },
  { w: 1920, h: 120 },
];
const WORDLESS = ['camera', 'web_page'];
const WORDS = 'Wonderfully long wording goes on and on '.repeat(30);

/** A setting with its text at full length and its lists long. */
function fullest(schema, value) {
  if (schema.enum || schema.pattern || /city|time_zone|address/.test(schema.input)) return value;
  if (schema.type === 'string') return WORDS.slice(0, schema.maxLength);
  if (schema.type === 'array' && value.length) {
    return Array.from({ length: Math.min(schema.maxItems, 40) }, (_, index) =>
      fullest(schema.items, value[index % value.length]),
    );
  }
  if (schema.type !== 'object') return value;
  return Object.fromEntries(
    Object.entries(schema.properties).map(([key, field]) => [key, fullest(field, value[key])]),
  );
}

/** Runs in the page: the text that spills from its box or its zone. */
function spills() {
  return [...document.querySelectorAll('[data-role=shown] [data-app] div[dir=auto]')].flatMap(
    (text) => {
      const box = text.getBoundingClientRect();
      const zone = text.closest('[data-app]').getBoundingClientRect();
      const inZone =
        box.left >= zone.left - 1 &&
        box.top >= zone.top - 1 &&
        box.right <= zone.right + 1 &&
        box.bottom <= zone.bottom + 1;
      const inBox =
        text.scrollWidth <= text.clientWidth + 1 &&
        text.offsetHeight <= text.parentElement.clientHeight + 1;
      return inZone && inBox ? [] : [`${zone.width}×${zone.height}: ${text.textContent}`];
    },
  );
}

let renderer, samples;
beforeAll(async () => {
  [renderer, samples] = await Promise.all([openRenderer(LAUNCH_OPTIONS), startSamples()]);
});
afterAll(() => Promise.all([renderer?.close(), samples?.close()]));

describe('no text is clipped, in any shape of zone, with usual settings or the longest', () => {
  test.each(catalogue.filter(({ key }) => !WORDLESS.includes(key)))('$key', async (app) => {
    const sample = await samples.of(app);
    for (const config of [sample.config, fullest(z.toJSONSchema(app.schema), sample.config)]) {
      await renderer.play([{ ...sample, config }], SCREEN, { zones: ZONES });
      expect(await renderer.page.locator('[data-role=shown] [data-app]:not(:empty)').count()).toBe(
        ZONES.length,
      );
      expect(
        await renderer.page.locator('[data-role=shown] div[dir=auto]').count(),
      ).toBeGreaterThan(0);
      expect(await renderer.page.evaluate(spills)).toEqual([]);
    }
  });
});

test('a list in a short slot carries on from the page after its last', async () => {
  const directory = findApp('directory');
  const entries = Array.from({ length: 40 }, (_, index) => ({ name: `Unit ${index + 1}` }));
  const sample = await samples.of({ ...directory, sample_config: { entries } });
  await renderer.play([sample, await samples.of(findApp('clock'))], SCREEN, { duration_s: 3 });
  // Both slots are shorter than a page's eight seconds.
  const shown = () => renderer.page.locator('[data-role=shown]').innerText();
  await expect.poll(shown).toContain('Unit 15');
  await expect.poll(shown).toContain('Unit 40');
});

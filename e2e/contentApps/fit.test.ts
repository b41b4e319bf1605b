import { catalogue } from '@signage/content-apps/catalogue';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { LAUNCH_OPTIONS } from '../support/browser';
import { openRenderer } from './renderer';
import { sampleOf } from './samples';

const SCREEN = { width: 1920, height: 1080 };
const ZONES = [
  { w: 1920, h: 1080 },
  { w: 608, h: 1080 },
  { w: 480, h: 270 },
  { w: 1920, h: 120 },
];
const WORDS = 'Wonderfully long wording goes on and on '.repeat(30);

/** A setting with its text at full length and its lists long. */
function fullest(schema, value) {
  if (schema.enum || schema.pattern || /city|time_zone/.test(schema.input)) return value;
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

let renderer;
beforeAll(async () => {
  renderer = await openRenderer(LAUNCH_OPTIONS);
});
afterAll(() => renderer?.close());

describe('no text is clipped, in any shape of zone, with usual settings or the longest', () => {
  test.each(catalogue.filter((app) => !app.needs_address))('$key', async (app) => {
    const sample = await sampleOf(app);
    for (const config of [sample.config, fullest(z.toJSONSchema(app.schema), sample.config)]) {
      await renderer.show({ ...sample, config }, SCREEN, ZONES);
      expect(
        await renderer.page.locator('[data-role=shown] div[dir=auto]').count(),
      ).toBeGreaterThanOrEqual(ZONES.length);
      expect(await renderer.page.evaluate(spills)).toEqual([]);
    }
  });
});

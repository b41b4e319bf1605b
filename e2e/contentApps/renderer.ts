// Shows content apps in the built player's renderer, as the phone's preview does.
import { fileURLToPath } from 'node:url';
import { PREVIEW_PATH } from '@signage/core/content/preview';
import { chromium } from 'playwright-core';
import { preview as serve } from 'vite';

function slotOf({ key, config }, screen, { zones, duration_s = 600 }) {
  const app = { kind: 'app', id: key, name: key, app_key: key, config, refresh_s: null };
  const layout = { kind: 'layout', id: key, name: key, ...screen, background: '#000000' };
  const inZone = (zone) => ({ x: 0, y: 0, ...zone, background: null, fit: 'fit', content: app });
  const content = zones ? { ...layout, zones: zones.map(inZone) } : app;
  return {
    id: key,
    start_date: null,
    end_date: null,
    duration_s,
    fit: 'fit',
    sound: false,
    content,
  };
}

export async function openRenderer(launchOptions) {
  const server = await serve({
    configFile: false,
    base: '/player/',
    build: { outDir: fileURLToPath(new URL('../../dist/player', import.meta.url)) },
    preview: { host: '127.0.0.1', port: 0 },
  });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));

  /** Plays the apps in turn on a `screen` of that size: over all of it, or in each of `zones`. */
  async function play(samples, screen, options = {}) {
    const [{ key, at }] = samples;
    const slots = samples.map((sample) => slotOf(sample, screen, options));
    const preview = {
      programme: { type: 'playlist', id: key, name: key, transition: 'cut', slots },
      file_urls: {},
      app_data: Object.fromEntries(
        samples.map(({ key, data }) => [key, { data, fetched_at: at, error: null }]),
      ),
    };
    await page.setViewportSize(screen);
    await page.goto(new URL(PREVIEW_PATH, server.resolvedUrls.local[0]).href);
    const request = JSON.stringify({ type: 'show', preview, time_zone: 'Europe/London', at });
    await page.evaluate((text) => postMessage(text, '*'), request);
    await page.waitForSelector('[data-role=shown] [data-app] > *');
    if (errors.length) throw new AggregateError(errors.splice(0), `${key} failed to draw`);
  }

  return { page, play, close: () => Promise.all([browser.close(), server.close()]) };
}

// One Chromium for each test file, with windows that close after the test that opened them.
import { join } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';
import { LAUNCH_OPTIONS } from './chromium';

export { LAN_HOST, LAUNCH_OPTIONS } from './chromium';

const SCREENSHOTS = join(import.meta.dirname, '../screenshots');

let browser: Promise<Browser> | undefined;
let uncaught: string[] = [];

/** A window with storage of its own. An uncaught error in it fails the test. */
export async function openWindow(options: BrowserContextOptions): Promise<Page> {
  browser ??= chromium.launch(LAUNCH_OPTIONS);
  const context = await (await browser).newContext({ locale: 'en-GB', ...options });
  context.setDefaultTimeout(45_000);
  context.on('weberror', (failure) =>
    uncaught.push(failure.error().stack ?? String(failure.error())),
  );
  return context.newPage();
}

/** Saves e2e/screenshots/<name>.png, once fonts and entrances have settled. */
export async function screenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  let last = await page.screenshot();
  for (let tries = 0; tries < 5; tries++) {
    const next = await page.screenshot({ path: join(SCREENSHOTS, `${name}.png`) });
    if (next.equals(last)) return;
    last = next;
  }
}

afterEach(async () => {
  await Promise.all((await browser)?.contexts().map((context) => context.close()) ?? []);
  const errors = uncaught;
  uncaught = [];
  expect(errors).toEqual([]);
});

afterAll(async () => (await browser)?.close());

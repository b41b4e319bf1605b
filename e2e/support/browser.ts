// One Chromium for each test file, with windows that close after the test that opened them.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const SCREENSHOTS = join(import.meta.dirname, '../screenshots');

/** A name for this machine that, unlike `localhost`, is not a secure context: as on a shop's LAN. */
export const LAN_HOST = 'signage.test';

/** Undefined leaves it to Playwright's own download. */
function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  );
}

export const LAUNCH_OPTIONS = {
  executablePath: chromiumPath(),
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
  ],
};

let browser: Promise<Browser> | undefined;
let uncaught: string[] = [];

/** A window with storage of its own. An uncaught error in it fails the test. */
export async function openWindow(options: BrowserContextOptions): Promise<Page> {
  browser ??= chromium.launch(LAUNCH_OPTIONS);
  const context = await (await browser).newContext({ locale: 'en-GB', ...options });
  context.setDefaultTimeout(15_000);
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

// Visits every view that a feature registers, so that a new one is checked without being listed.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { appRoutes } from '@signage/core/apps/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { locationRoutes } from '@signage/core/locations/api';
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';
import { faultsOf } from './support/audit';
import { brokenText } from './support/brokenText';
import { openWindow } from './support/browser';
import { addChain } from './support/chain';
import { phoneOptions } from './support/chromium';
import { startServer } from './support/server';

const server = await startServer();
const { owner, session, stop } = await addChain(server, 20);
afterAll(() => stop().then(() => server.close()));

const SOURCE = join(import.meta.dirname, '../app/src');
const PATHS = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter((file) => /(routes|features)\.ts$/.test(file))
  .flatMap((file) => [...readFileSync(join(SOURCE, file), 'utf8').matchAll(/path: '(.*?)'/g)])
  .map((match) => match[1]!);

const firstOf = async (route, query = {}) => (await owner.call(route, { query })).items[0].id;
const screen = await firstOf(screenRoutes.list, { q: 'food' });
const playlist = await firstOf(playlistRoutes.list, { q: 'offers' });
/** What a path's parameter stands for, by the part before it. */
const SAMPLES = {
  apps: await firstOf(appRoutes.list),
  'apps/new': 'weather',
  'layouts/design': await firstOf(layoutRoutes.list),
  'locations/edit': await firstOf(locationRoutes.list, { q: 'sydney' }),
  media: await firstOf(assetRoutes.list, { q: 'menu' }),
  'playlists/edit': playlist,
  'playlists/versions': playlist,
  'schedules/rule': await firstOf(ruleRoutes.list),
  'schedules/screen': screen,
  screens: screen,
};

function addressOf(path: string) {
  return path.replace(/^(.*)\/:\w+\??/, (_, before) => {
    expect(SAMPLES, `a sample for ${path}`).toHaveProperty([before]);
    return `${before}/${SAMPLES[before]}`;
  });
}

/** As the browser's Forward does, which saves loading the app again. */
async function visit(page: Page, path: string) {
  const before = await page.getByRole('main').last().elementHandle();
  await page.evaluate(
    (address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    `/app/${addressOf(path)}`,
  );
  await page.waitForFunction((old) => !old!.isConnected || old!.closest('[inert]'), before);
}

async function check(page: Page, name: string, faults: (page: Page) => Promise<string[]>) {
  // The spinner at the end of a long list stays until it is scrolled to.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-label="Loading"]:not([inert] *)')].every(
      (spinner) => spinner.getBoundingClientRect().top > innerHeight,
    ),
  );
  // An entrance may still be under way, so only a fault that lasts counts.
  const deadline = Date.now() + 10_000;
  let found = await faults(page);
  while (found.length > 0 && Date.now() < deadline) found = await faults(page);
  await page.screenshot({ path: join(import.meta.dirname, 'screenshots/views', `${name}.png`) });
  return found.map((fault) => `${name}: ${fault}`);
}

test.each([
  { look: 'small', width: 320, height: 568, fontSize: 16, colorScheme: 'dark' },
  { look: 'large-text', width: 390, height: 844, fontSize: 32, colorScheme: 'light' },
] as const)(
  'every view is whole and accessible: $look',
  async ({ look, width, height, fontSize, colorScheme }) => {
    const page = await openWindow({
      ...phoneOptions(server.url, session),
      viewport: { width, height },
      locale: 'en-US',
      colorScheme,
    });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await page.goto(`${server.url}/app/tags`);
    const hint = page.getByText('Customer area');
    expect(await hint.evaluate((row) => getComputedStyle(row).fontSize)).toBe(`${fontSize}px`);

    const faults = async () => [...(await faultsOf(page)), ...(await brokenText(page))];
    const found: string[] = [];
    expect(PATHS.length).toBeGreaterThan(25);
    for (const path of PATHS) {
      await visit(page, path);
      const name = `${look}-${path.replace(/\W+/g, '-')}`;
      found.push(...(await check(page, name, faults)));
      for (const tab of (await page.getByRole('main').last().getByRole('tab').all()).slice(1)) {
        await tab.tap();
        found.push(...(await check(page, `${name}-${await tab.innerText()}`, faults)));
      }
    }
    expect(found).toEqual([]);
  },
  400_000,
);

// A browser with a profile on disk, closed and opened again as a TV is switched off and on.
import { cp, mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appRoutes } from '@signage/core/apps/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { chromium } from 'playwright-core';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { rss } from '../../content-apps/testing/documents';
import { startFeedServer } from '../../content-apps/testing/feedServer';
import { DIST } from '../../server/src/platform/paths';
import { fixture } from '../../server/testing/mediaSamples';
import { LAN_HOST, LAUNCH_OPTIONS, openWindow } from '../support/browser';
import { startServer } from '../support/server';
import { down } from './network';
import { TV, openSite } from './site';
import { failHeartbeats, skippableClock } from './soak';
import { SHOWN, showing, shows } from './watch';

const scratch = await mkdtemp(join(tmpdir(), 'signage-player-'));
const distDir = join(scratch, 'dist');
const built = join(distDir, 'player');
await cp(join(DIST, 'player'), built, { recursive: true, filter: (path) => !path.endsWith('.gz') });
const feeds = await startFeedServer();
const server = await startServer({ distDir, env: { FETCH_ALLOW_HOSTS: feeds.host } });
afterAll(async () => {
  feeds.close();
  await server.close();
  await rm(scratch, { recursive: true });
});

async function television(host: string) {
  const profile = await mkdtemp(join(scratch, 'profile-'));
  let context;
  onTestFinished(() => context?.close());
  return async function switchOn() {
    await context?.close();
    context = await chromium.launchPersistentContext(profile, { ...LAUNCH_OPTIONS, ...TV });
    await context.clock.install();
    const [page] = context.pages();
    await page.goto(`${server.url.replace('127.0.0.1', host)}/player`);
    return page;
  };
}

async function withServerStopped(work: () => Promise<void>) {
  await server.stop();
  await work().finally(() => server.start());
}

/** Turns the served build into a newer one, in which every file has another name. */
async function release(version: string) {
  const names = await readdir(join(built, 'assets'));
  const renamed = (text: string) =>
    names.reduce((all, name) => all.replaceAll(name, `n${name}`), text);
  for (const name of names) {
    const path = join(built, 'assets', name);
    await writeFile(join(built, 'assets', `n${name}`), renamed(await readFile(path, 'utf8')));
    await rm(path);
  }
  const page = renamed(await readFile(join(built, 'index.html'), 'utf8'));
  await writeFile(
    join(built, 'index.html'),
    page.replace(/"version":".*?"/, `"version":"${version}"`),
  );
}

describe.each([
  ['on plain HTTP', LAN_HOST, false],
  ['with a service worker', 'localhost', true],
])('%s', (_, host, secure) => {
  /** With a service worker, the browser's own cache must play no part. */
  async function settle(page) {
    expect(await page.evaluate(() => isSecureContext)).toBe(secure);
    if (!secure) return;
    await page.evaluate(() => navigator.serviceWorker.ready);
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  }

  test('O1, O6: reopened with the server stopped, it plays an image, a video, a PDF and a layout with apps', async () => {
    const site = await openSite(server);
    const switchOn = await television(host);
    let page = await switchOn();
    await site.pair(page);
    const url = feeds.put('/feed.xml', rss('Echo', [{ title: 'Night ferry returns' }]));
    const app = (app_key, config) =>
      site.owner.call(appRoutes.create, { body: { name: app_key, app_key, config } });
    const zones = [
      { x: 0, y: 0, w: 960, h: 300, type: 'text', text: 'Welcome' },
      { x: 0, y: 300, w: 960, h: 780, type: 'app', ref_id: (await app('clock', {})).id },
      { x: 960, y: 0, w: 960, h: 1080, type: 'app', ref_id: (await app('rss', { url })).id },
    ];
    const layout = await site.owner.call(layoutRoutes.create, {
      body: { name: 'Board', width: 1920, height: 1080, zones },
    });
    const items = [
      await site.picture('Image'),
      await site.file('Video', fixture('index-at-end.mp4'), 'video/mp4'),
      await site.file('PDF', fixture('three-pages.pdf'), 'application/pdf'),
    ];
    const long = { duration_s: 600 };
    await site.assign(
      await site.playlist([
        ...items.map((item) => [item, long]),
        [layout, { ...long, item_type: 'layout' }],
      ]),
    );
    await site.reports({ up_to_date: true, storage_free_mb: secure ? expect.any(Number) : null });
    await settle(page);

    await withServerStopped(async () => {
      page = await switchOn();
      await shows(page, 'Image');
      await page.clock.fastForward(600_000);
      await shows(page, 'Video');
      await expect
        .poll(() => page.locator('video').evaluate((video) => video.currentTime))
        .toBeGreaterThan(0.5);
      for (let turn = 0; turn < 3; turn++) {
        const before = await page.locator(`${SHOWN} > [src]`).getAttribute('src');
        await page.clock.fastForward(600_000);
        await page.locator(`${SHOWN} img[alt=PDF]:not([src="${before}"])`).waitFor();
      }
      await page.clock.fastForward(600_000);
      await expect
        .poll(() => showing(page))
        .toMatch(/Welcome.*\d:\d\d.*Night ferry.*Updated 5\d minutes ago/);
    });
  });

  test('it updates itself with its pairing and content, and the new version starts offline', async () => {
    const site = await openSite(server);
    const switchOn = await television(host);
    let page = await switchOn();
    await site.pair(page);
    const clock = await site.owner.call(appRoutes.create, {
      body: { name: 'Clock', app_key: 'clock', config: {} },
    });
    await site.assign(
      await site.playlist([
        [await site.picture('Image'), { duration_s: 600 }],
        [clock, { item_type: 'app' }],
      ]),
    );
    await site.reports({ up_to_date: true });
    const fetched = [];
    page.on(
      'request',
      (request) => request.url().includes('/device/files/') && fetched.push(request.url()),
    );

    const player_version = `2.0.0+${host}`;
    await withServerStopped(() => release(player_version));
    await site.reports({ player_version, status: 'online' });
    await shows(page, 'Image');
    expect(fetched).toEqual([]);
    await settle(page);

    await withServerStopped(async () => {
      page = await switchOn();
      await shows(page, 'Image');
      expect(await page.locator('#release').textContent()).toContain(player_version);
      await page.clock.fastForward(600_000);
      await page.locator(`${SHOWN} [data-app=clock] *`).first().waitFor();
    });
  });
});

test('a stored page whose code is gone from both browser and server fetches the present one', async () => {
  const site = await openSite(server);
  site.network.meddle = (...request) => request[0].url.includes('/assets/') && down(...request);
  const page = await openWindow(TV);
  await page.clock.install();
  await page.goto(`${site.origin}/player`);
  await release('3.0.0');
  site.network.meddle = undefined;
  await page.clock.fastForward(45_000);
  await site.pair(page);
  await site.reports({ player_version: '3.0.0' });
});

test('O4: 10,000 failed heartbeats leave memory flat, and nothing is sent late', async () => {
  const site = await openSite(server);
  const page = await site.player({ before: (window) => window.addInitScript(skippableClock) });
  await site.assign(await site.poster('Poster'));
  await site.reports({ up_to_date: true, playing: { name: 'Poster' } });
  site.network.become(down);
  const { early, late } = await failHeartbeats(page, 10_000);
  expect(late.timers).toBeLessThanOrEqual(early.timers + 3);
  expect(late.data).toBeLessThan(early.data * 1.1);

  site.network.heartbeats.length = 0;
  site.network.become(undefined, { sockets: false });
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect.poll(() => site.network.heartbeats.length).toBeGreaterThan(0);
  await shows(page, 'Poster');
  await site.reports({ status: 'online' });
  expect(site.network.heartbeats).toHaveLength(1);
});

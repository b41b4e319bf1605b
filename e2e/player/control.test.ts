import { PREVIEW_PATH } from '@signage/core/content/preview';
import { contentRoutes } from '@signage/core/content/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { card } from '../../server/testing/mediaSamples';
import { openWindow, screenshot } from '../support/browser';
import { openPlayer, pairCodeOn } from '../support/player';
import { startServer } from '../support/server';
import { down } from './network';
import { openSite } from './site';
import { coloursAt, inTime, shows, storedKeys } from './watch';

const server = await startServer();
afterAll(() => server.close());

const stoppedAt = Date.now();

async function command({ owner, params }, kind) {
  const { id } = await owner.call(screenRoutes.sendCommand, { params, body: { kind } });
  return async () =>
    (await owner.call(screenRoutes.commands, { params })).items.find((each) => each.id === id)
      .state;
}

test('a new player shows its code alone on a line, keeps it across a restart and renews it', async () => {
  const site = await openSite(server);
  const page = await openPlayer(site.origin);
  const code = await pairCodeOn(page);
  expect((await page.locator('body').innerText()).split('\n')).toContain(code);
  await screenshot(page, 'player-pairing');
  await page.setViewportSize({ width: 540, height: 960 });
  await screenshot(page, 'player-pairing-portrait');
  await page.reload();
  expect(await pairCodeOn(page)).toBe(code);
  server.clock.advance(16 * 60_000);
  await expect.poll(() => pairCodeOn(page)).not.toBe(code);

  await site.pair(page);
  await site.reports({ resolution: '540x960', orientation: 'portrait', storage_free_mb: null });
  await shows(page, 'idle');
  await page.setViewportSize({ width: 960, height: 540 });
  await screenshot(page, 'player-idle');
});

test('with no server to pair with, it says so, and shows a code when there is one', async () => {
  const site = await openSite(server);
  site.network.become((...request) => request[0].url.startsWith('/device/') && down(...request));
  const page = await openPlayer(site.origin);
  await page.getByText('Cannot reach').waitFor();
  site.network.become(undefined);
  await site.pair(page);
});

test('identify, refresh and restart each run once, and are reported as done', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  await site.assign(await site.poster('Poster'));
  await shows(page, 'Poster');
  let loads = 0;
  page.on('load', () => loads++);

  await expect.poll(await command(site, 'identify')).toBe('done');
  expect(await page.getByRole('alert').innerText()).toBe('Till');
  await page.screenshot({ path: `${import.meta.dirname}/../screenshots/player-identify.png` });
  await page.clock.fastForward(10_000);
  await page.getByRole('alert').waitFor({ state: 'detached' });

  await expect.poll(await command(site, 'refresh')).toBe('done');
  await expect.poll(await command(site, 'restart')).toBe('done');
  await shows(page, 'Poster');
  const sent = site.network.heartbeats.length;
  await inTime(page, () => site.network.heartbeats.length).toBeGreaterThan(sent + 1);
  expect([loads, site.network.fileRequests.length]).toEqual([1, 1]);
});

test('with no socket, heartbeats alone bring content and commands', async () => {
  const site = await openSite(server);
  site.network.sockets = false;
  const page = await site.player({ before: (window) => window.clock.install() });
  await site.assign(await site.poster('Poster'));
  const state = await command(site, 'identify');
  await page.clock.fastForward(60_000);
  await shows(page, 'Poster');
  await expect.poll(state).toBe('done');
  await site.reports({ connected: false, up_to_date: true, playing: { name: 'Poster' } });
});

test('rotation turns the picture clockwise, and the screen then reports itself as portrait', async () => {
  const site = await openSite(server);
  const page = await site.player();
  await site.assign(
    await site.playlist([
      await site.file('Card', await card(360, 640).png().toBuffer(), 'image/png'),
    ]),
  );
  await shows(page, 'Card');
  await site.change({ rotation: 90 });
  await site.reports({ orientation: 'portrait', resolution: '270x480' });
  expect(await coloursAt(page, [0.95, 0.05], [0.05, 0.05], [0.95, 0.95])).toEqual([
    'red',
    'blue',
    'blue',
  ]);
});

test('unpairing wipes the player, which can then be given back to its screen', async () => {
  const site = await openSite(server);
  const page = await site.player();
  await site.assign(await site.poster('Poster'));
  await shows(page, 'Poster');
  await site.owner.call(screenRoutes.unpair, { params: site.params });
  const pair_code = await pairCodeOn(page);
  for (const store of ['files', 'pieces', 'programmes'])
    expect(await storedKeys(page, store)).toEqual([]);
  await site.owner.call(screenRoutes.pair, { params: site.params, body: { pair_code } });
  await shows(page, 'Poster');
});

test('a player whose storage is cleared under it starts again by itself', async () => {
  const site = await openSite(server);
  const page = await site.player();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', {
    origin: site.origin,
    storageTypes: 'indexeddb',
  });
  expect(await pairCodeOn(page)).toHaveLength(6);
});

test('a preview plays through a WebView’s bridge, skips an app that throws and stores nothing', async () => {
  const site = await openSite(server);
  const { id } = await site.poster('Poster');
  const preview = await site.owner.call(contentRoutes.preview, {
    body: { saved: { type: 'playlist', id } },
  });
  const [slot] = preview.programme.slots;
  const content = {
    kind: 'app',
    id,
    name: 'Broken',
    app_key: 'clock',
    config: null,
    refresh_s: null,
  };
  preview.programme.slots.unshift({ ...slot, id: 'broken', content });

  const page = await openWindow({});
  await page.addInitScript(() => {
    window.posted = [];
    window.ReactNativeWebView = { postMessage: (text) => window.posted.push(JSON.parse(text)) };
  });
  await page.goto(site.origin + PREVIEW_PATH);
  const request = JSON.stringify({ type: 'show', preview, time_zone: 'UTC' });
  await page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    request,
  );
  await shows(page, 'Poster');
  expect(await page.evaluate(() => window.posted)).toEqual([
    { type: 'ready' },
    { type: 'playing', slot_id: slot.id },
  ]);
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
});

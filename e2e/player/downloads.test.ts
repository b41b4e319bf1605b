import { assetRoutes } from '@signage/core/media/api';
import { takeoverRoutes } from '@signage/core/schedules/api';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { captivePortal, damageFiles, isFile, proxyLogin, stallFilesAfter } from './network';
import { openSite } from './site';
import { inTime, showing, shows, staysOn, storedKeys } from './watch';

const server = await startServer();
afterAll(() => server.close());

const MB = 2 ** 20;
const stoppedAt = Date.now();

/** A player that shows Old, with Kept after it, while 6 MB of a new version stall half way. */
async function stalled() {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const [old, kept] = [await site.picture('Old'), await site.picture('Kept')];
  const playlist = await site.playlist([[old, { duration_s: 3600 }], kept]);
  await site.assign(playlist);
  await shows(page, 'Old');
  site.network.meddle = stallFilesAfter(3 * MB);
  const fresh = await site.heavyPicture('New', 6 * MB);
  await site.edit(playlist, (_, items) => items(fresh));
  await expect.poll(() => storedKeys(page, 'pieces')).toHaveLength(5);
  return { site, page, old };
}

test('O5: a stalled download leaves the old version playing, is no fault, and resumes', async () => {
  const { site, page } = await stalled();
  await page.clock.fastForward(5_000);
  await site.reports({
    status: 'online',
    up_to_date: false,
    download: { done_bytes: 3 * MB, total_bytes: 6 * MB },
  });
  await staysOn(page, 'Old');

  site.network.meddle = undefined;
  await inTime(page, () => showing(page)).toBe('New');
  expect(site.network.fileRequests.at(-1).range).toBe(`bytes=${3 * MB}-`);
  await site.reports({ status: 'online', up_to_date: true, download: null });
  await expect.poll(() => storedKeys(page, 'files')).toHaveLength(1);
});

test('a download resumes after a restart, even through a proxy that ignores Range', async () => {
  const { site, page } = await stalled();
  await page.goto('about:blank');
  site.network.meddle = (incoming) => void delete incoming.headers.range;
  await page.goto(`${site.origin}/player`);
  await shows(page, 'New');
});

test('deleted content leaves at once, though its replacement is still downloading', async () => {
  const { site, page, old } = await stalled();
  await site.owner.call(assetRoutes.remove, { params: { id: old.id }, query: { force: 'true' } });
  await inTime(page, () => showing(page), 500).toBe('Kept');
  await site.reports({ up_to_date: false });
});

test('a takeover does not wait behind a large download, and neither does its end', async () => {
  const { site, page } = await stalled();
  const { id } = await site.poster('Notice');
  const body = {
    content_type: 'playlist',
    content_id: id,
    all_screens: true,
    duration_minutes: null,
  };
  const takeover = await site.owner.call(takeoverRoutes.create, { body });
  await inTime(page, () => showing(page), 200).toBe('Notice');
  await site.owner.call(takeoverRoutes.stop, { params: { id: takeover.id } });
  await shows(page, 'Old');
});

test('a file that keeps arriving damaged is never played, and is reported until it is sound', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  await site.assign(await site.poster('Old'));
  await shows(page, 'Old');
  site.network.meddle = damageFiles;
  await site.assign(await site.poster('New'));
  await inTime(page, site.screen).toMatchObject({
    cache_ok: false,
    attention_reason: expect.stringContaining('Cannot download “New”: it arrived damaged'),
  });
  await staysOn(page, 'Old');
  site.network.meddle = undefined;
  await inTime(page, site.screen).toMatchObject({ status: 'online', up_to_date: true });
  await shows(page, 'New');
});

test.each([
  ['a captive portal', captivePortal],
  ['a proxy’s 401', proxyLogin],
])('O7: behind %s nothing is cached and the player stays paired', async (_, blocker) => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  await site.assign(await site.poster('Old'));
  await shows(page, 'Old');
  let blocked = 0;
  site.network.meddle = (...request) => isFile(request[0]) && ++blocked > 0 && blocker(...request);
  await site.assign(await site.poster('New'));
  await expect.poll(() => blocked).toBeGreaterThan(0);

  site.network.become((...request) => ++blocked > 0 && blocker(...request));
  await inTime(page, () => blocked, 600_000).toBeGreaterThan(20);
  await page.goto('about:blank');
  await page.goto(`${site.origin}/player`);
  await shows(page, 'Old');
  expect(await storedKeys(page, 'pieces')).toHaveLength(1);

  site.network.become(undefined);
  await inTime(page, () => showing(page)).toBe('New');
  await site.reports({ status: 'online', up_to_date: true });
});

test('P10: in 100 MB, five swaps of 40 MB evict what is unused and keep what a future rule needs', async () => {
  const site = await openSite(server);
  // Chromium remembers the room that it found for a while, so the limit must come before any write.
  const page = await site.player({
    async before(window) {
      const devtools = await window.context().newCDPSession(window);
      await devtools.send('Storage.overrideQuotaForOrigin', {
        origin: site.origin,
        quotaSize: 100 * MB,
      });
    },
  });
  await site.rule(await site.poster('Future'), '06:00', '11:00', { start_date: '2100-01-01' });
  await site.reports({ up_to_date: true });
  const [future] = await storedKeys(page, 'files');

  for (const name of ['1', '2', '3', '4', '5', '6']) {
    await site.assign(await site.playlist([await site.heavyPicture(name, 40 * MB)]));
    await shows(page, name);
    await expect.poll(() => storedKeys(page, 'files')).toHaveLength(2);
  }
  expect(await storedKeys(page, 'files')).toContain(future);
  expect(site.network.heartbeats.flatMap(({ errors }) => errors)).toEqual([]);

  await site.assign(await site.playlist([await site.heavyPicture('Too much', 120 * MB)]));
  await site.reports({
    cache_ok: false,
    storage_free_mb: null,
    attention_reason: expect.stringContaining('“Too much”: the player’s storage is full'),
  });
  await staysOn(page, '6');
});

import { assetRoutes } from '@signage/core/media/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { afterAll, expect, test } from 'vitest';
import { card, fixture } from '../../server/testing/mediaSamples';
import { startServer } from '../support/server';
import { change, recordFrames, skippableClock, soak } from './soak';
import { openSite } from './site';
import { SHOWN, coloursAt, inTime, showing, shows, staysOn } from './watch';

const server = await startServer();
afterAll(() => server.close());

const stoppedAt = Date.now();
const fiveSeconds = (site) => site.file('Clip', fixture('fragmented.mp4'), 'video/mp4');

test.each(['cut', 'fade'])(
  'P2: image, video, image, ten times round, has no black frame (%s)',
  async (transition) => {
    const site = await openSite(server);
    const page = await site.player({ before: (window) => window.addInitScript(skippableClock) });
    const items = [
      await site.picture('One'),
      await fiveSeconds(site),
      await site.picture('Two', 'red'),
    ];
    await site.assign(
      await site.playlist(
        items.map((item) => [item, { duration_s: 3 }]),
        { transition },
      ),
    );
    await shows(page, 'One');
    const frames = await recordFrames(page);
    for (let turn = 1; turn <= 30; turn++) {
      const before = frames.tally.count;
      expect(await change(page, 1)).toBe(0);
      await expect.poll(() => frames.tally.count).toBeGreaterThan(before);
    }
    expect((await frames.stop()).blank).toBe(0);
  },
);

test('P3: one image alone is drawn once, through time and through edits', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const poster = await site.poster('Only');
  await site.assign(poster);
  await shows(page, 'Only');
  await page.evaluate(() => {
    window.changes = 0;
    const everything = { subtree: true, childList: true, attributes: true };
    new MutationObserver(() => window.changes++).observe(
      document.querySelector('.stage'),
      everything,
    );
  });
  await site.edit(poster, ([item]) => [{ ...item, duration_s: 3 }]);
  await site.reports({ up_to_date: true });
  await page.clock.runFor(120_000);
  expect(await page.evaluate(() => window.changes)).toBe(0);
});

test('P4: a frozen video gives way within 10 s, and a heartbeat names it until it plays again', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  await site.assign(
    await site.playlist([
      [await fiveSeconds(site), { duration_s: 600 }],
      await site.picture('Next'),
    ]),
  );
  await shows(page, 'Clip');
  await page.locator('video').evaluate((video) => (video.playbackRate = 0));
  await page.clock.runFor(8_000);
  await shows(page, 'Next');
  await site.reports({
    status: 'attention',
    attention_reason: expect.stringContaining('“Clip” froze'),
  });

  await page.clock.fastForward(10_000);
  await shows(page, 'Clip');
  await page.clock.fastForward(600_000);
  await shows(page, 'Next');
  await page.clock.fastForward(5_000);
  await site.reports({ status: 'online' });
});

test('P5: elements, timers, object URLs and the heap stay flat over many changes of item', async () => {
  const site = await openSite(server);
  const page = await site.player({ before: (window) => window.addInitScript(skippableClock) });
  const items = [
    await site.picture('One'),
    await fiveSeconds(site),
    await site.picture('Two', 'red'),
  ];
  await site.assign(await site.playlist(items.map((item) => [item, { duration_s: 3 }])));
  await shows(page, 'One');
  // `npm run bench` goes on to 5,000.
  const { early, late, frames, blank, undecoded } = await soak(page, 700);
  expect(frames).toBeGreaterThan(100);
  expect({ blank, undecoded }).toEqual({ blank: 0, undecoded: 0 });
  // The margins allow for a video, with its own elements, being on show at one count only.
  expect(late.elements).toBeLessThan(early.elements + 400);
  expect(late.timers).toBeLessThan(early.timers + 5);
  expect(late.urls).toBeLessThanOrEqual(2);
  expect(late.data).toBeLessThan(early.data * 1.1);
});

test('P6: an image with an hour to run leaves as soon as it is deleted', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const long = await site.picture('Long');
  await site.assign(
    await site.playlist([[long, { duration_s: 3600 }], await site.picture('Next')]),
  );
  await shows(page, 'Long');
  await page.clock.fastForward(10_000);
  await site.owner.call(assetRoutes.remove, { params: { id: long.id }, query: { force: 'true' } });
  await shows(page, 'Next');
});

test('P7: a 5 s video in a 15 s slot plays three times, then gives way', async () => {
  const site = await openSite(server);
  const page = await site.player();
  await page.evaluate(() => {
    window.plays = [];
    document.addEventListener('play', ({ target }) => window.plays.push(target.muted), true);
  });
  const items = [
    [await fiveSeconds(site), { duration_s: 15 }],
    [await site.picture('Next'), { duration_s: 600 }],
  ];
  await site.assign(await site.playlist(items));
  await shows(page, 'Next');
  expect(await page.evaluate(() => window.plays)).toEqual([true, true, true]);
});

test('a video has sound when its item turns it on', async () => {
  const site = await openSite(server);
  const page = await site.player();
  await page.mouse.click(10, 10);
  const talk = await site.file('Talk', fixture('index-at-end.mp4'), 'video/mp4');
  await site.assign(await site.playlist([[talk, { sound: true, duration_s: 600 }]]));
  const state = () =>
    page.locator(`${SHOWN} video`).evaluate((video) => [video.currentTime > 0, video.muted]);
  await expect.poll(state).toEqual([true, false]);
  expect(await page.evaluate(() => Boolean(document.fullscreenElement))).toBe(true);
});

test('P8: after a 10 s image, a 3-page PDF turns every 10 s and the image is back at 40 s', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const pdf = await site.file('Menu', fixture('three-pages.pdf'), 'application/pdf');
  await site.assign(await site.playlist([await site.picture('Image'), pdf]));
  await shows(page, 'Image');
  const source = () => page.locator(`${SHOWN} img`).getAttribute('src');
  const seen = [];
  for (let turn = 0; turn < 4; turn++) {
    const before = await source();
    await page.clock.fastForward(9_900);
    await page.locator('[data-role=next] img').evaluate((image) => image.decode());
    expect(await source()).toBe(before);
    await page.clock.fastForward(100);
    await expect.poll(source).not.toBe(before);
    seen.push([await showing(page), (await page.screenshot()).toString('base64')]);
  }
  expect(seen.map(([name]) => name)).toEqual(['Menu', 'Menu', 'Menu', 'Image']);
  expect(new Set(seen.map(([, pixels]) => pixels)).size).toBe(4);
});

test('P9: portrait and landscape pictures are upright with bars, unless they fill', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const tall = await site.file('Tall', await card(360, 640).png().toBuffer(), 'image/png');
  const wide = await site.file('Wide', await card(1280, 320).png().toBuffer(), 'image/png');
  await site.assign(await site.playlist([tall, wide, [tall, { fit: 'fill' }]]));
  const corners = () =>
    coloursAt(page, [0.05, 0.05], [0.4, 0.4], [0.6, 0.4], [0.4, 0.6], [0.95, 0.95]);
  for (const [name, first, last] of [
    ['Tall', 'black', 'black'],
    ['Wide', 'black', 'black'],
    ['Tall', 'red', 'blue'],
  ]) {
    await shows(page, name);
    expect(await corners()).toEqual([first, 'red', 'blue', 'blue', last]);
    await page.clock.fastForward(10_000);
  }
});

test('an edit keeps the place in the loop', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const playlist = await site.playlist(
    await Promise.all(['A', 'B', 'C'].map((name) => site.picture(name))),
  );
  await site.assign(playlist);
  await shows(page, 'A');
  await page.clock.fastForward(10_000);
  await shows(page, 'B');
  const added = await site.picture('D');
  await site.edit(playlist, ([a, b, c], item) => [c, b, ...item(added), a]);
  await site.reports({ up_to_date: true });
  await staysOn(page, 'B');
  await page.clock.fastForward(10_000);
  await shows(page, 'D');
});

test('a stored file that has been damaged is skipped, fetched again and played', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  const [good, damaged] = [await site.picture('Good'), await site.picture('Damaged')];
  await site.assign(await site.playlist([good, damaged]));
  await shows(page, 'Good');
  await page.evaluate(async (hash) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const pieces = (await done(indexedDB.open('signage-player')))
      .transaction('pieces', 'readwrite')
      .objectStore('pieces');
    const { size } = await done(pieces.get([hash, 0]));
    await done(pieces.put(new Blob([new Uint8Array(size)]), [hash, 0]));
  }, site.network.fileRequests[1].hash);
  await page.clock.fastForward(10_000);
  await site.reports({
    attention_reason: expect.stringContaining('“Damaged” could not be decoded'),
    download: null,
  });
  await expect.poll(() => site.network.fileRequests.length).toBe(3);
  await inTime(page, () => showing(page)).toBe('Damaged');
  await site.reports({ status: 'online' });
});

test('a layout is scaled to the screen, its text shrinks to fit, and its PDF turns its pages', async () => {
  const site = await openSite(server);
  const page = await site.player({ stoppedAt, viewport: { width: 480, height: 360 } });
  const pdf = await site.file('Menu', fixture('three-pages.pdf'), 'application/pdf');
  const text = 'Soup of the day, with <b>bread</b>, until we run out';
  const zones = [
    {
      x: 0,
      y: 0,
      w: 960,
      h: 540,
      type: 'media',
      ref_id: (await site.picture('Soup')).id,
      fit: 'fill',
    },
    { x: 960, y: 0, w: 960, h: 540, type: 'media', ref_id: pdf.id },
    { x: 0, y: 880, w: 600, h: 200, type: 'text', text, font_size: 600 },
  ];
  const body = { name: 'Board', width: 1920, height: 1080, background: '#0000ff', zones };
  await site.assign(await site.owner.call(layoutRoutes.create, { body }), 'layout');
  await shows(page, text);
  expect(await coloursAt(page, [0.25, 0.1], [0.25, 0.15], [0.25, 0.48], [0.25, 0.52])).toEqual([
    'blue',
    'green',
    'green',
    'blue',
  ]);
  const words = await page.getByText(text).boundingBox();
  expect(words.height).toBeGreaterThan(25);
  expect(words.height).toBeLessThanOrEqual(50.5);

  const pixels = async () => (await page.screenshot()).toString('base64');
  const first = await pixels();
  await expect.poll(async () => (await page.clock.runFor(5_000), pixels())).not.toBe(first);
});

import { appRoutes } from '@signage/core/apps/api';
import { contentRoutes } from '@signage/core/content/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { rss } from '../../../../content-apps/testing/documents';
import { startFeedServer } from '../../../../content-apps/testing/feedServer';
import { useApps } from './setup';

const { feeds, server, owner, create, fetchesOf } = await useApps();
const FEED = rss('Echo', [{ title: 'Hello' }]);
const previewOf = (id) =>
  owner.call(contentRoutes.preview, { body: { saved: { type: 'app', id } } });

test('all 44 are listed; a sample saves, unless its address is only an example', async () => {
  const { items } = await owner.call(appRoutes.catalogue);
  expect(items).toHaveLength(44);
  for (const { key, sample_config, needs_address } of items.filter((it) => it.key !== 'weather')) {
    const { status, body } = await create(key, sample_config);
    expect([key, status]).toEqual([key, needs_address && key !== 'web_page' ? 400 : 201]);
    if (needs_address) expect(body.message ?? body.problem).toContain('only an example');
  }
  expect((await owner.call(appRoutes.catalogue, { query: { q: 'wifi' } })).items[0].name).toBe(
    'Guest Wi-Fi',
  );
});

test('bad settings are refused beside their field', async () => {
  expect((await create('clock', { face: 'sundial' })).body.fields).toEqual({
    'config.face': 'Choose one',
  });
  expect((await create('constructor', {})).body.fields).toHaveProperty('app_key');
});

test('saving tests the address and says what is wrong', async () => {
  const unlisted = await startFeedServer();
  const faults = [
    [`${feeds.origin}/missing`, '(404)'],
    [feeds.put('/page', '<html></html>'), 'opens a web page'],
    [feeds.put('/huge', Buffer.alloc(11 << 20)), 'larger than 10 MB'],
    [unlisted.put('/feed', FEED), 'private network'],
  ];
  for (const [url, message] of faults) {
    expect((await create('rss', { url })).body.fields['config.url']).toContain(message);
  }
  expect(unlisted.requests).toEqual([]);
  unlisted.close();
});

test('a camera’s picture is scaled and stored; a drawing or half a file is refused', async () => {
  const jpeg = await sharp({
    create: { width: 3200, height: 1800, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const { id } = (await create('camera', { url: feeds.put('/camera', jpeg) })).body;
  const stored = (await previewOf(id)).app_data[id].data.picture;
  expect((await sharp(Buffer.from(stored.split(',')[1], 'base64')).metadata()).width).toBe(1600);
  for (const bad of [
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    jpeg.subarray(0, 9000),
  ]) {
    expect((await create('camera', { url: feeds.put('/camera', bad) })).body.message).toContain(
      'whole JPEG',
    );
  }
});

test('an address reaches neither screens nor viewers, except a web page’s', async () => {
  const url = feeds.put('/secret-key', FEED);
  const viewer = await server.addMember(owner, 'viewer');
  const { id } = (await create('news', { urls: [url] }, 'Zebra news')).body;
  const seen = [
    await previewOf(id),
    await viewer.call(appRoutes.get, { params: { id } }),
    await viewer.call(appRoutes.list, { query: { q: 'zebra' } }),
  ];
  for (const answer of seen)
    expect(JSON.stringify(answer)).toMatch(/^(?!.*secret-key).*Zebra news/);
  const page = (await create('web_page', { url })).body;
  expect((await previewOf(page.id)).programme.slots[0].content.config.url).toBe(url);
});

test('a new address changes the programme and its data; a bad one changes nothing', async () => {
  const { id, config } = (await create('rss', { url: feeds.put('/old', FEED) })).body;
  const update = (body) => owner.send(appRoutes.update, { params: { id }, body });
  const before = await previewOf(id);
  feeds.remove('/old');
  expect((await update({ name: 'Renamed', config })).body.name).toBe('Renamed');
  expect((await update({ config: { url: `${feeds.origin}/missing` } })).status).toBe(400);
  expect((await previewOf(id)).app_data).toEqual(before.app_data);

  await update({ config: { url: feeds.put('/new', rss('Post', [])) } });
  const after = await previewOf(id);
  expect(after.app_data[id].data.title).toBe('Post');
  expect(after.programme.slots[0].content.config).not.toEqual(
    before.programme.slots[0].content.config,
  );
});

test('previews of a form that is being typed share one fetch', async () => {
  const url = feeds.put('/draft', FEED);
  for (const heading of ['T', 'To', 'Today']) {
    const { app_data } = await owner.call(contentRoutes.previewApp, {
      body: { app_key: 'rss', config: { url, heading } },
    });
    expect(Object.values(app_data)[0].data.title).toBe('Echo');
  }
  expect(fetchesOf('/draft')).toBe(1);
});

test('deleting an app in use lists the use, and removes it when forced', async () => {
  const params = { id: (await create('clock', {})).body.id };
  const items = [{ item_type: 'app', item_id: params.id }];
  const { id } = await owner.call(playlistRoutes.create, { body: { name: 'Lobby', items } });
  expect((await (await server.signUp()).send(appRoutes.remove, { params })).status).toBe(404);
  expect((await owner.send(appRoutes.remove, { params })).body.used_by).toEqual([
    { type: 'playlist', id, name: 'Lobby' },
  ]);
  await owner.call(appRoutes.remove, { params, query: { force: 'true' } });
  expect((await owner.call(playlistRoutes.get, { params: { id } })).items).toEqual([]);
});

import { contentRoutes } from '@signage/core/content/api';
import { filesOf } from '@signage/core/content/programme';
import { deviceRoutes } from '@signage/core/device/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { expect, test } from 'vitest';
import { addPlaylist, assetItem, assign, manifestOf, programmeOn } from '../../../testing/content';
import { download, replaceAsset, solidImage, uploadAsset } from '../../../testing/media';
import { pairScreen } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
const owner = await server.signUp();
const image = async (colour: string) => uploadAsset(owner, await solidImage(colour));
const BOX = { x: 0, y: 0, w: 960, h: 1080 };

/** An asset in a layout, in a playlist, on a screen. */
async function nest(asset: { id: string }) {
  const zones = [{ ...BOX, type: 'media', ref_id: asset.id } as const];
  const layout = await owner.call(layoutRoutes.create, {
    body: { name: 'Split', width: 1920, height: 1080, zones },
  });
  const items = [{ item_type: 'layout', item_id: layout.id } as const];
  const playlist = await owner.call(playlistRoutes.create, { body: { name: 'Window', items } });
  const player = await pairScreen(server, owner);
  await assign(owner, player.screenId, playlist);
  return { layout, playlist, player };
}

test('M6: replacing a video in a layout in a playlist reaches the screen, and no other', async () => {
  const video = await uploadAsset(owner, 'one-second.mp4');
  const { playlist, player } = await nest(video);
  const bystander = await pairScreen(server, owner);
  const [before] = filesOf(await programmeOn(player, playlist.id));
  const untouched = await manifestOf(bystander);
  const socket = await player.connect('/device/socket');

  const replaced = await replaceAsset(owner, video.id, 'index-at-end.mp4');
  await socket.next('manifest');
  const [after] = filesOf(await programmeOn(player, playlist.id));
  expect(after!.hash).not.toBe(before!.hash);
  expect(await download(player, `/device/files/${after!.hash}`)).toEqual(
    await download(owner, replaced.url),
  );
  expect(await manifestOf(bystander)).toEqual(untouched);
});

test('deleting an asset lists its uses, and then takes it out of each', async () => {
  const asset = await image('red');
  const { layout, playlist, player } = await nest(asset);
  const direct = await addPlaylist(owner, [asset, asset], 'Direct');
  const params = { id: asset.id };

  const refused = await owner.send(assetRoutes.remove, { params });
  expect([refused.status, refused.body.used_by]).toEqual([
    409,
    [
      { type: 'playlist', id: direct.id, name: 'Direct' },
      { type: 'layout', id: layout.id, name: 'Split' },
    ],
  ]);

  await owner.call(assetRoutes.remove, { params, query: { force: 'true' } });
  expect(await owner.call(playlistRoutes.get, { params: { id: direct.id } })).toMatchObject({
    version: 2,
    items: [],
  });
  expect((await owner.call(layoutRoutes.get, { params: { id: layout.id } })).zones).toEqual([]);
  expect((await manifestOf(player)).content[playlist.id]!.playable).toEqual([]);
  expect(await player.call(deviceRoutes.deleted, { body: { ids: [asset.id, layout.id] } })).toEqual(
    { ids: [asset.id] },
  );
});

test('deleting a playlist leaves no screen or rule pointing at it', async () => {
  const { playlist, player } = await nest(await image('green'));
  const rule = await owner.call(ruleRoutes.create, {
    body: {
      target_type: 'screen',
      target_id: player.screenId,
      content_type: 'playlist',
      content_id: playlist.id,
      start_date: '2027-01-01',
      start_time: '09:00',
      end_time: '17:00',
    },
  });
  const params = { id: playlist.id };
  const before = await manifestOf(player);
  const { body } = await owner.send(playlistRoutes.remove, { params });
  expect(body.used_by).toMatchObject([
    { type: 'schedule_rule', name: 'Till, 09:00–17:00' },
    { type: 'screen', name: 'Till' },
  ]);

  await owner.call(playlistRoutes.remove, { params, query: { force: 'true' } });
  const after = await manifestOf(player);
  expect(after).toMatchObject({ assigned_id: null, rules: [] });
  expect(after.version).toBeGreaterThan(before.version);
  expect((await owner.send(ruleRoutes.get, { params: { id: rule.id } })).status).toBe(404);
});

test('adding an asset while it is deleted never leaves an item that points at nothing', async () => {
  for (const colour of ['navy', 'olive', 'teal', 'plum']) {
    const asset = await image(colour);
    const params = { id: (await addPlaylist(owner, [])).id };
    await Promise.all([
      owner.send(playlistRoutes.append, { params, body: { items: [assetItem(asset)] } }),
      owner.call(assetRoutes.remove, { params: { id: asset.id }, query: { force: 'true' } }),
    ]);
    expect((await owner.call(playlistRoutes.get, { params })).items).toEqual([]);
  }
});

test('a preview is the programme that screens get, with addresses that work', async () => {
  const { playlist, player } = await nest(await image('pink'));
  const preview = await owner.call(contentRoutes.preview, {
    body: { saved: { type: 'playlist', id: playlist.id } },
  });
  expect(preview.programme).toEqual(await programmeOn(player, playlist.id));
  const [file] = filesOf(preview.programme);
  expect(await download(server, preview.file_urls[file!.hash]!)).toHaveLength(file!.bytes);

  const draft = { playlist: { items: playlist.items } };
  expect((await owner.call(contentRoutes.preview, { body: draft })).programme.slots).toEqual(
    preview.programme.slots,
  );
  const stranger = await server.signUp();
  expect((await stranger.call(contentRoutes.preview, { body: draft })).programme.slots).toEqual([]);
});

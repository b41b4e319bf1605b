import { createHash } from 'node:crypto';
import { deviceRoutes as routes } from '@signage/core/device/api';
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { expect, test } from 'vitest';
import { addPlaylist, assetItem, assign, manifestOf, programmeOn } from '../../../testing/content';
import { factsOf, sendBytes, settled, solidImage, uploadAsset } from '../../../testing/media';
import { pairScreen, registerPlayer } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
const owner = await server.signUp();
const picture = await uploadAsset(owner, await solidImage('red'));

test('an unpaired player gets its code', async () => {
  const player = await registerPlayer(server);
  expect(await player.call(routes.manifest)).toMatchObject({
    state: 'pairing',
    pair_code: player.pairCode,
  });
});

test('answers 304 until something changes', async () => {
  const player = await pairScreen(server, owner);
  const headers = {
    'if-none-match': `W/${(await player.send(routes.manifest)).headers.get('etag')}`,
  };
  expect((await player.send(routes.manifest, { headers })).status).toBe(304);
  await assign(owner, player.screenId, await addPlaylist(owner, [picture]));
  expect((await player.send(routes.manifest, { headers })).status).toBe(200);
});

test('players that ask at once each get their own, and only their organisation’s content', async () => {
  const other = await server.signUp();
  const players = [
    await pairScreen(server, owner),
    await pairScreen(server, other),
    await pairScreen(server, owner),
  ];
  const playlist = await addPlaylist(owner, [picture]);
  await assign(owner, players[2]!.screenId, playlist);
  const manifests = await Promise.all(players.map(manifestOf));
  expect(manifests.map((each) => [each.screen_id, each.assigned_id])).toEqual(
    players.map(({ screenId }, at) => [screenId, at === 2 ? playlist.id : null]),
  );

  const { type, id, hash } = manifests[2]!.content[playlist.id]!;
  expect((await players[1]!.send(routes.programme, { params: { type, id, hash } })).status).toBe(
    404,
  );
  await server.restart();
  const body = await (await players[2]!.fetch(`/device/content/${type}/${id}/${hash}`)).text();
  expect(createHash('sha256').update(body).digest('hex')).toBe(hash);
});

test('a file joins its playlist on screens once it is ready', async () => {
  const file = await solidImage('blue');
  const { asset, upload_url } = await owner.call(assetRoutes.create, { body: factsOf(file) });
  const playlist = await addPlaylist(owner, [asset]);
  const player = await pairScreen(server, owner);
  await assign(owner, player.screenId, playlist);
  expect((await programmeOn(player, playlist.id)).slots).toEqual([]);
  await sendBytes(owner, upload_url, file.data);
  await settled(owner, asset.id);
  expect((await programmeOn(player, playlist.id)).slots).toHaveLength(1);
});

test('says on which days a playlist of dated items has something to play', async () => {
  const dates = { start_date: '2027-02-01', end_date: '2027-02-14' };
  const items = [{ ...assetItem(picture), ...dates }];
  const playlist = await owner.call(playlistRoutes.create, { body: { name: 'Offer', items } });
  const player = await pairScreen(server, owner);
  await assign(owner, player.screenId, playlist);
  expect((await manifestOf(player)).content[playlist.id]!.playable).toEqual([dates]);
});

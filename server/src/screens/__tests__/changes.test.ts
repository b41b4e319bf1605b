import { randomUUID } from 'node:crypto';
import { deviceRoutes } from '@signage/core/device/api';
import { locationRoutes } from '@signage/core/locations/api';
import { ruleRoutes, takeoverRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import { beforeEach, expect, it } from 'vitest';
import { fleetOf } from '../../../testing/fleet';
import { addLocation } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
let fleet: Awaited<ReturnType<typeof fleetOf>>;
beforeEach(async () => void (fleet = await fleetOf(server)));

const bulk = (body) => fleet.owner.send(screenRoutes.bulk, { body });
const addTag = (name: string) => fleet.owner.call(tagRoutes.create, { body: { name } });
const names = async (query = {}) =>
  (await fleet.owner.call(screenRoutes.list, { query })).items.map(({ name }) => name);

it('assigns a whole location, and says which screens hold it', async () => {
  const till = await fleet.online();
  const door = await fleet.online({ name: 'Door', locationId: till.locationId });
  const elsewhere = await fleet.online({ name: 'Lobby' });
  const line = await till.connect('/device/socket');
  const playlist = await fleet.playlist('Menu');
  const filter = { location_id: till.locationId };
  const set = { assigned_type: 'playlist', assigned_id: playlist.id };
  expect((await bulk({ filter, set })).body).toEqual({ count: 2 });
  await line.next('manifest');
  expect((await fleet.get(elsewhere)).assigned_type).toBe('none');

  const { manifest_version } = await till.beat({ manifest_version: 1 });
  await till.beat({ manifest_version });
  const content = { type: 'layout', id: playlist.items[0]!.item_id };
  for (const body of [{ filter }, { content }, { screen_ids: [till.screenId, door.screenId] }]) {
    expect(await fleet.owner.call(screenRoutes.delivery, { body })).toMatchObject({
      total: 2,
      delivered: 1,
      pending: { items: [{ name: 'Door' }] },
    });
  }
});

it('changes nothing when any part of a request is not the organisation’s', async () => {
  const till = await fleet.pair();
  const other = await fleetOf(server);
  const screen_ids = [till.screenId];
  for (const body of [
    { screen_ids: [till.screenId, (await other.pair()).screenId], set: { name: 'X' } },
    { screen_ids, set: { name: 'X', add_tag_ids: [randomUUID()] } },
    {
      screen_ids,
      set: {
        name: 'X',
        assigned_type: 'playlist',
        assigned_id: (await other.playlist('Theirs')).id,
      },
    },
  ]) {
    expect((await bulk(body)).status).toBe(404);
  }
  expect((await bulk({ filter: { location: till.locationId }, set: { name: 'X' } })).status).toBe(
    400,
  );
  expect((await bulk({ set: { name: 'X' } })).status).toBe(400);
  expect(await names()).toEqual(['Till']);
});

it('commands every screen that has a device', async () => {
  const [till, empty] = [await fleet.online(), await fleet.online()];
  await fleet.owner.call(screenRoutes.unpair, { params: { id: empty.screenId } });
  expect((await bulk({ filter: {}, command: 'refresh' })).body).toEqual({ count: 1 });
  expect((await till.beat()).commands).toMatchObject([{ kind: 'refresh' }]);
});

it('adds, removes and counts tags, whose names are unique in any case', async () => {
  const [till, door] = [await fleet.pair(), await fleet.pair({ name: 'Door' })];
  const [cafe, window] = [await addTag('Café'), await addTag('Window')];
  expect((await fleet.owner.send(tagRoutes.create, { body: { name: 'CAFE' } })).status).toBe(409);
  await fleet.owner.call(tagRoutes.update, { params: { id: cafe.id }, body: { name: 'CAFÉ' } });
  await fleet.change(till, { tag_ids: [cafe.id] });
  await bulk({ filter: {}, set: { add_tag_ids: [cafe.id, window.id] } });
  await fleet.change(door, { remove_tag_ids: [cafe.id] });
  expect(await names({ tag_id: cafe.id })).toEqual(['Till']);
  expect((await fleet.owner.call(tagRoutes.list)).items).toMatchObject([
    { name: 'CAFÉ', screen_count: 1 },
    { name: 'Window', screen_count: 2 },
  ]);
});

it('follows a move, and a location’s new name and zone, in the list and the manifest', async () => {
  const till = await fleet.pair();
  await fleet.pair({ name: 'Door', locationId: till.locationId });
  const { id } = await addLocation(fleet.owner, { name: 'Airport', time_zone: 'Asia/Tokyo' });
  await fleet.change(till, { location_id: id, rotation: 90 });
  expect(await names()).toEqual(['Till', 'Door']);
  const moved = await till.call(deviceRoutes.manifest);
  expect(moved).toMatchObject({ time_zone: 'Asia/Tokyo', rotation: 90 });

  await fleet.owner.call(locationRoutes.update, { params: { id }, body: { name: 'Zürich' } });
  expect([await names(), await names({ q: 'zurich' })]).toEqual([['Door', 'Till'], ['Till']]);
  await fleet.owner.call(locationRoutes.update, {
    params: { id },
    body: { time_zone: 'Europe/Zurich' },
  });
  expect((await till.beat()).manifest_version).toBe(moved.version + 1);
  expect((await fleet.owner.call(locationRoutes.list)).items).toMatchObject([
    { name: 'High Street', screen_count: 1 },
    { name: 'Zürich', screen_count: 1 },
  ]);
});

it('never deletes a location that holds screens', async () => {
  const params = { id: (await fleet.pair()).locationId };
  const answer = await fleet.owner.send(locationRoutes.remove, { params, query: { force: true } });
  expect(answer).toMatchObject({ status: 409, body: { code: 'has_screens' } });
});

it('lists what is aimed at a screen, location or tag before deleting it, and leaves none of it', async () => {
  const [till, door] = [await fleet.pair(), await fleet.pair({ name: 'Door' })];
  const [location, tag] = [await addLocation(fleet.owner), await addTag('Window')];
  await fleet.change(door, { tag_ids: [tag.id] });
  const content = { content_type: 'playlist', content_id: (await fleet.playlist('Lunch')).id };
  const timing = { start_date: '2020-01-01', start_time: '11:00', end_time: '14:00' };
  await fleet.owner.call(takeoverRoutes.create, {
    body: {
      ...content,
      screen_ids: [till.screenId],
      location_ids: [location.id],
      duration_minutes: 60,
    },
  });

  for (const [target_type, id, route, takeovers] of [
    ['screen', till.screenId, screenRoutes.remove, 1],
    ['location', location.id, locationRoutes.remove, 1],
    ['tag', tag.id, tagRoutes.remove, 0],
  ]) {
    await fleet.owner.call(ruleRoutes.create, {
      body: { ...content, ...timing, target_type, target_id: id },
    });
    const refused = await fleet.owner.send(route, { params: { id } });
    expect(refused.status).toBe(409);
    expect(refused.body.used_by).toMatchObject([
      { type: 'schedule_rule', name: 'Lunch, 11:00–14:00' },
      ...Array(takeovers).fill({ type: 'takeover' }),
    ]);
    await fleet.owner.call(route, { params: { id }, query: { force: true } });
  }
  expect((await fleet.owner.call(ruleRoutes.list)).items).toEqual([]);
  expect((await fleet.owner.call(takeoverRoutes.list)).items).toEqual([]);
  expect((await fleet.get(door)).tag_ids).toEqual([]);
  expect(await door.call(deviceRoutes.manifest)).toMatchObject({ rules: [] });
});

it('loses nothing when heartbeats, sweeps, sockets and bulk changes all run at once', async () => {
  const { id: locationId } = await addLocation(fleet.owner);
  const players = await Promise.all(Array.from({ length: 20 }, () => fleet.online({ locationId })));
  for (let round = 0; round < 6; round++) {
    const fields = { storage_free_mb: round % 2 ? 8000 : 200 };
    await Promise.all([
      ...players.flatMap((player) => [
        player.beat(fields),
        player.beat(fields),
        player.connect('/device/socket'),
      ]),
      fleet.owner.call(screenRoutes.bulk, { body: { filter: {}, set: { rotation: 90 } } }),
      fleet.owner.call(screenRoutes.bulk, { body: { filter: {}, command: 'refresh' } }),
      server.runTimer('sweep'),
    ]);
  }
  for (const player of players) expect(await fleet.changes(player)).toHaveLength(7);
});

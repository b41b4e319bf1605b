import { alertRoutes } from '@signage/core/alerts/api';
import { dashboardRoutes } from '@signage/core/dashboard/api';
import { deviceRoutes } from '@signage/core/device/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes } from '@signage/core/screens/api';
import { beforeEach, expect, it } from 'vitest';
import { fleetOf, MINUTE } from '../../../testing/fleet';
import { useServer } from '../../../testing/useServer';
import { pruneHistory } from '../history';

const server = await useServer();
server.clock.freeze();
let fleet: Awaited<ReturnType<typeof fleetOf>>;
beforeEach(async () => void (fleet = await fleetOf(server)));

it('Acceptance 2: a paired screen is unpaired until its first heartbeat, and then online, live', async () => {
  const till = await fleet.pair();
  expect(await fleet.get(till)).toMatchObject({ status: 'unpaired', resolution: '1920x1080' });
  await till.beat();
  await fleet.app.next('screens', (message) => message.screens[0]?.status === 'online');
  const { alerts } = await fleet.app.next('alerts');
  // A first contact is expected, so it is not news.
  expect(alerts).toMatchObject([{ screen_name: 'Till', to_status: 'online', read: true }]);
});

it('Acceptance 3: six silent minutes give offline, an alert and a push', async () => {
  const till = await fleet.online();
  const heard = server.clock.iso();
  await fleet.pass(5 * MINUTE);
  expect((await fleet.get(till)).status).toBe('online');
  await fleet.pass(MINUTE);
  expect(await fleet.get(till)).toMatchObject({ status: 'offline', status_since: heard });
  expect(await fleet.changes(till)).toEqual(['online', 'offline']);
  expect(await fleet.app.next('push')).toMatchObject({
    title: 'Till is offline',
    screen_id: till.screenId,
  });
});

it('Acceptance 4: 200 MB free needs attention, and says why', async () => {
  const till = await fleet.online();
  await till.beat({ storage_free_mb: 200 });
  expect((await fleet.get(till)).problem).toBe('Low storage: 200 MB free');
  await till.beat({ storage_free_mb: 150.5 });
  expect((await fleet.get(till)).attention_reason).toBe('Low storage: 150 MB free');
  await till.beat({ storage_free_mb: null });
  expect((await fleet.get(till)).attention_reason).toBeNull();
  expect(await fleet.changes(till)).toEqual(['online', 'attention', 'online']);
});

it('counts age from receipt, whatever the player’s clock says', async () => {
  const till = await fleet.pair();
  await till.beat({ sent_at: '0000-01-01T00:00:00+14:00' });
  await fleet.pass(MINUTE);
  expect((await fleet.get(till)).status).toBe('online');
  await till.beat({ sent_at: '2099-01-01T00:00:00Z' });
  await fleet.pass(6 * MINUTE);
  expect((await fleet.get(till)).status).toBe('offline');
});

it('S1: 25 heartbeats at once from an offline screen write one alert', async () => {
  const till = await fleet.online();
  await fleet.pass(6 * MINUTE);
  await Promise.all(Array.from({ length: 25 }, () => till.beat()));
  expect(await fleet.changes(till)).toEqual(['online', 'offline', 'online']);
  const params = { id: till.screenId };
  expect((await fleet.owner.call(screenRoutes.heartbeats, { params })).items).toHaveLength(26);
});

it('S2: renaming an offline screen and queueing a restart leave it offline', async () => {
  const till = await fleet.online();
  await fleet.pass(6 * MINUTE);
  const { last_heartbeat_at } = await fleet.get(till);
  await fleet.change(till, { name: 'Counter' });
  expect((await fleet.command(till, 'restart')).state).toBe('queued');
  expect(await fleet.get(till)).toMatchObject({
    name: 'Counter',
    status: 'offline',
    last_heartbeat_at,
  });
});

it('S3: listing between the fifth minute and the sweep gives exactly one offline alert', async () => {
  const till = await fleet.online();
  server.clock.advance(5 * MINUTE + 1);
  await Promise.all([fleet.owner.call(screenRoutes.list), fleet.owner.call(dashboardRoutes.get)]);
  expect(await fleet.changes(till)).toEqual(['online']);
  await fleet.pass(0);
  await fleet.pass(15_000);
  expect(await fleet.changes(till)).toEqual(['online', 'offline']);
});

it('S4: a screen that never makes contact is a problem, but sends no push', async () => {
  await fleet.pair();
  await fleet.pass(10 * MINUTE);
  const { problems } = await fleet.owner.call(dashboardRoutes.get);
  expect(problems.items).toMatchObject([{ problem: 'Waiting for first contact' }]);
  expect(await fleet.pushes()).toEqual([]);
});

it.each([
  ['its manifest version', true],
  ['only the item on show', false],
])(
  'S5: replaced content that plays on needs attention, when a player names %s',
  async (_, full) => {
    const [before, after] = [await fleet.playlist('Winter'), await fleet.playlist('Spring')];
    const till = await fleet.pair();
    const assign = async ({ id, items }) => {
      await fleet.change(till, { assigned_type: 'playlist', assigned_id: id });
      const { version } = await till.call(deviceRoutes.manifest);
      return { playing_item_id: items[0].id, ...(full && { manifest_version: version }) };
    };
    const stale = await assign(before);
    await till.beat(stale);
    const fresh = await assign(after);

    for (let minute = 1; minute <= 15; minute++) {
      await fleet.pass(MINUTE);
      await till.beat(stale);
      if (minute === 5)
        expect(await fleet.get(till)).toMatchObject({ status: 'online', up_to_date: false });
    }
    expect((await fleet.get(till)).attention_reason).toBe(
      'Still playing content that was replaced',
    );
    await till.beat(fresh);
    expect(await fleet.get(till)).toMatchObject({
      status: 'online',
      up_to_date: true,
      playing: { name: 'Spring layout', content_name: 'Spring' },
    });
    const screen_ids = [till.screenId, (await fleet.pair()).screenId];
    const { by_screen } = await fleet.owner.call(screenRoutes.playing, { body: { screen_ids } });
    expect(by_screen).toEqual({ [till.screenId]: (await fleet.get(till)).playing });
  },
);

it('does not count a long download as a fault', async () => {
  const till = await fleet.pair();
  const { id } = await fleet.owner.call(playlistRoutes.create, { body: { name: 'Film' } });
  await fleet.change(till, { assigned_type: 'playlist', assigned_id: id });
  for (let done_bytes = 1; done_bytes <= 15; done_bytes++) {
    await fleet.pass(MINUTE);
    await till.beat({ manifest_version: 1, download: { done_bytes, total_bytes: 100 } });
  }
  expect(await fleet.get(till)).toMatchObject({ status: 'online', download: { done_bytes: 15 } });
});

it('raises no alert for screens that return after a ten-minute outage of the server', async () => {
  const [back, gone] = [await fleet.online(), await fleet.online()];
  await server.stop();
  server.clock.advance(10 * MINUTE);
  await server.start();
  await fleet.pass(15_000);
  await fleet.pass(MINUTE + 44_000);
  await back.beat();
  expect(await fleet.changes(gone)).toEqual(['online']);
  await fleet.pass(2_000);
  expect(await fleet.changes(back)).toEqual(['online']);
  expect(await fleet.changes(gone)).toEqual(['online', 'offline']);
});

it('keeps errors, heartbeats and alerts within bounds, and uptime beyond them', async () => {
  const till = await fleet.pair();
  const params = { id: till.screenId };
  for (let count = 1; count <= 40; count++) {
    server.clock.advance(1000);
    await till.beat({
      errors: count <= 12 ? [`Error ${count}`] : [],
      storage_free_mb: 1000 + count,
    });
  }
  const { items } = await fleet.owner.call(screenRoutes.heartbeats, { params });
  expect(items.map((beat) => beat.storage_free_mb)).toEqual(
    Array.from({ length: 30 }, (_, index) => 1040 - index),
  );
  const { recent_errors } = await fleet.get(till);
  expect([recent_errors.length, recent_errors[0]?.message]).toEqual([10, 'Error 12']);

  server.clock.advance(40 * 24 * 60 * MINUTE);
  await till.beat();
  await fleet.pass(6 * 60 * MINUTE);
  await pruneHistory(server.services);
  expect((await fleet.owner.call(alertRoutes.list)).items).toHaveLength(1);
  const { day, month } = await fleet.owner.call(screenRoutes.uptime, { params });
  expect(day.uptime).toBe(0.75);
  expect(day.buckets.filter((bucket) => bucket.status === 'offline')).toHaveLength(12);
  expect(month.buckets.map((bucket) => bucket.status)).toEqual([
    ...Array(29).fill('online'),
    'offline',
  ]);
});

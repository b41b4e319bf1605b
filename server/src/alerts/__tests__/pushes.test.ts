import { alertRoutes } from '@signage/core/alerts/api';
import { locationRoutes } from '@signage/core/locations/api';
import { beforeEach, expect, it } from 'vitest';
import { fleetOf, MINUTE, pushesTo } from '../../../testing/fleet';
import { addLocation } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
server.clock.freeze();
let fleet: Awaited<ReturnType<typeof fleetOf>>;
beforeEach(async () => void (fleet = await fleetOf(server)));

const LOW = { storage_free_mb: 200 };

/** Sweeps every 15 seconds, as the server does. */
async function live(ms: number, eachSweep = async () => {}) {
  for (let passed = 0; passed < ms; passed += 15_000) {
    await eachSweep();
    await fleet.pass(15_000);
  }
}

it('makes one push of a power cut, though its screens go offline in different sweeps', async () => {
  const { id: locationId } = await addLocation(fleet.owner, { name: 'Soho' });
  for (const name of ['Till', 'Door', 'Menu', 'Window']) {
    await fleet.online({ name, locationId });
    server.clock.advance(18_000);
  }
  await live(6 * MINUTE);
  expect(await fleet.pushes()).toEqual(['4 screens at Soho are offline']);
});

it('tells of one screen at once when its neighbours are well', async () => {
  const till = await fleet.online();
  const door = await fleet.online({ name: 'Door', locationId: till.locationId });
  await live(5 * MINUTE + 15_000, async () => void (await door.beat()));
  expect(await fleet.pushes()).toEqual(['Till is offline']);
});

it('makes one push of screens that need attention together', async () => {
  const till = await fleet.online();
  const others = [
    await fleet.online({ locationId: till.locationId }),
    await fleet.online({ locationId: till.locationId }),
  ];
  server.clock.advance(1000);
  await till.beat(LOW);
  await fleet.pass(5_000);
  await others[0]!.beat(LOW);
  await live(45_000);
  await others[1]!.beat(LOW);
  await live(2 * MINUTE);
  expect(await fleet.pushes()).toEqual(['3 screens at High Street need attention']);
});

it('damps a flapping screen, lists every change, and still tells when it stays down', async () => {
  const till = await fleet.online();
  for (let flap = 0; flap < 8; flap++) {
    await till.beat(LOW);
    await fleet.pass(MINUTE);
    await till.beat();
    await fleet.pass(MINUTE);
  }
  expect(await fleet.pushes()).toEqual(['Till needs attention', 'Till needs attention']);
  expect(await fleet.changes(till)).toHaveLength(17);
  await fleet.pass(6 * MINUTE);
  expect(await fleet.pushes()).toEqual([]);
  await fleet.pass(15 * MINUTE);
  expect(await fleet.pushes()).toEqual(['Till is offline']);
});

it('holds pushes until opening, across a restart, and drops those of screens that came back', async () => {
  const day = server.clock.iso(2 * 24 * 60 * MINUTE).slice(0, 10);
  server.clock.set(`${day}T02:00:00+09:00`);
  const opening_hours = [
    { weekdays: [1, 2, 3, 4, 5, 6, 7], start_time: '09:00', end_time: '18:00' },
  ];
  const { id: locationId } = await addLocation(fleet.owner, {
    time_zone: 'Asia/Tokyo',
    opening_hours,
  });
  await fleet.online({ locationId });
  const door = await fleet.online({ name: 'Door', locationId });
  await fleet.pass(6 * MINUTE);
  expect(await fleet.pushes()).toEqual([]);

  await server.restart();
  server.clock.set(`${day}T08:59:00+09:00`);
  const { pushes } = await pushesTo(server, fleet.owner);
  await door.beat();
  await fleet.pass(59_000);
  expect(await pushes()).toEqual([]);
  await fleet.pass(1000);
  expect(await pushes()).toEqual(['Till is offline']);
});

it('follows each member’s mutes and switches, and lists alerts regardless', async () => {
  const till = await fleet.online();
  const [muted, silent, keen] = await Promise.all(
    [1, 2, 3].map(() => server.addMember(fleet.owner, 'viewer')),
  );
  await muted.call(locationRoutes.mute, { params: { id: till.locationId }, body: { muted: true } });
  await silent.call(alertRoutes.updateSettings, { body: { push: false } });
  await keen.call(alertRoutes.updateSettings, { body: { recoveries: true } });
  const phones = await Promise.all(
    [muted, silent, keen, await server.signUp()].map((user) => pushesTo(server, user)),
  );

  await fleet.pass(6 * MINUTE);
  await till.beat();
  await server.runTimer('notify');
  expect(await fleet.pushes()).toEqual(['Till is offline']);
  expect(await Promise.all(phones.map((phone) => phone.pushes()))).toEqual([
    [],
    [],
    ['Till is offline', 'Till is back online'],
    [],
  ]);
  expect((await muted.call(alertRoutes.list)).items).toHaveLength(3);
  expect((await muted.call(alertRoutes.settings)).muted_location_ids).toEqual([till.locationId]);
});

it('keeps read marks for each member', async () => {
  const till = await fleet.online();
  expect(await fleet.owner.call(alertRoutes.unread), 'a first contact').toEqual({ count: 0 });
  await till.beat({ cache_ok: false });
  await till.beat();
  const viewer = await server.addMember(fleet.owner, 'viewer');
  const [newest] = (await viewer.call(alertRoutes.list)).items;
  expect(await viewer.call(alertRoutes.markRead, { body: { ids: [newest!.id] } })).toEqual({
    count: 1,
  });
  expect((await viewer.call(alertRoutes.list)).items.map(({ read }) => read)).toEqual([
    true,
    false,
    true,
  ]);
  expect(await fleet.owner.call(alertRoutes.unread)).toEqual({ count: 2 });

  expect(await viewer.call(alertRoutes.markRead, { body: { all: true } })).toEqual({ count: 0 });
  await till.beat(LOW);
  const unread = await viewer.call(alertRoutes.list, { query: { unread: 'true' } });
  expect(unread.items).toMatchObject([{ from_status: 'online', to_status: 'attention' }]);
});

it('keeps push tokens for each user, though every phone’s local token is the same', async () => {
  const body = { token: 'local/token[1]', platform: 'ios' };
  const viewer = await server.addMember(fleet.owner, 'viewer');
  for (const user of [fleet.owner, fleet.owner, viewer])
    await user.call(alertRoutes.addPushToken, { body });
  await viewer.call(alertRoutes.removePushToken, { params: { token: body.token } });
  expect((await fleet.owner.call(alertRoutes.pushTokens)).items).toEqual([
    { ...body, user_id: fleet.owner.userId },
  ]);
  expect((await viewer.call(alertRoutes.pushTokens)).items).toEqual([]);
});

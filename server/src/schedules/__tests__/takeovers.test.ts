import { takeoverRoutes } from '@signage/core/schedules/api';
import { firstWhen, playingAt } from '@signage/core/schedules/engine';
import { expect, it } from 'vitest';
import { pairScreen } from '../../../testing/players';
import { addContent, addRule } from '../../../testing/schedules';
import { useServer } from '../../../testing/useServer';
import { manifestOf, openShop } from './shop';

const server = await useServer();

const playing = async (player) =>
  playingAt(await manifestOf(player), server.clock.now()).content_id;
const running = async (owner) => (await owner.call(takeoverRoutes.list)).items;

it('outranks every rule at the chosen locations, counts confirmations, and stops', async () => {
  const { owner, location, till, menu, sale, screenIn } = await openShop(server);
  await pairScreen(server, owner, { locationId: location.id });
  const leeds = await screenIn('Leeds', 'Europe/London');
  await addRule(owner, { ...menu, priority: 10 });

  const body = { ...sale, location_ids: [location.id], duration_minutes: null };
  const started = await owner.call(takeoverRoutes.create, { body });
  expect(started).toMatchObject({
    content_name: 'Sale',
    ends_at: null,
    screen_count: 2,
    confirmed_count: 0,
  });
  expect([await playing(till), await playing(leeds)]).toEqual([sale.content_id, menu.content_id]);

  await till.beat({ manifest_version: (await manifestOf(till)).version });
  expect(await running(owner)).toMatchObject([{ id: started.id, confirmed_count: 1 }]);

  await owner.call(takeoverRoutes.stop, { params: { id: started.id } });
  expect(await playing(till)).toBe(menu.content_id);
  expect(await running(owner)).toEqual([]);
});

it('ends by itself on a player that hears nothing more, uncovering an older one', async () => {
  const { owner, till, menu, sale } = await openShop(server);
  const start = (body) => owner.call(takeoverRoutes.create, { body });
  const older = await start({ ...menu, all_screens: true, duration_minutes: null });
  await start({ ...sale, screen_ids: [till.screenId], duration_minutes: 5 });

  const held = await manifestOf(till);
  expect(playingAt(held, server.clock.now()).content_id).toBe(sale.content_id);
  expect(firstWhen(held, server.clock.now(), (next) => next.content_id !== sale.content_id)).toBe(
    Date.parse('2027-01-06T12:05:00Z'),
  );
  server.clock.advance(5 * 60_000);
  expect(playingAt(held, server.clock.now()).content_id).toBe(menu.content_id);
  expect(await running(owner)).toMatchObject([{ id: older.id }]);
});

it('refuses empty content, no audience, a wrong length, and another organisation’s places', async () => {
  const { owner, menu } = await openShop(server);
  const theirs = await openShop(server);
  const refusal = async (fields) => {
    const { status, body } = await owner.send(takeoverRoutes.create, {
      body: { ...menu, duration_minutes: 5, ...fields },
    });
    return [status, ...Object.keys(body.fields ?? {})];
  };
  const empty = await addContent(owner, 'Soon', { empty: true });
  expect(await refusal({ ...empty, all_screens: true })).toEqual([400, 'content_id']);
  expect(await refusal({})).toEqual([400, 'screen_ids']);
  expect(await refusal({ all_screens: true, duration_minutes: 0 })).toEqual([
    400,
    'duration_minutes',
  ]);
  expect(await refusal({ screen_ids: [theirs.till.screenId] })).toEqual([404]);
  expect(await refusal({ location_ids: [theirs.location.id] })).toEqual([404]);
  expect(await running(owner)).toEqual([]);
});

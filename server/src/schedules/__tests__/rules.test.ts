import { locationRoutes } from '@signage/core/locations/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { playingAt } from '@signage/core/schedules/engine';
import { tagRoutes } from '@signage/core/tags/api';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addLocation } from '../../../testing/players';
import { addContent, addRule, hours, on, ruleOf } from '../../../testing/schedules';
import { useServer } from '../../../testing/useServer';
import { manifestOf, openShop } from './shop';

const server = await useServer();

it('saves a rule, and tells only the screens that it reaches', async () => {
  const { owner, location, till, menu, screenIn } = await openShop(server);
  const other = await screenIn('Leeds', 'Europe/London');
  const { version } = await manifestOf(other);
  const socket = await till.connect('/device/socket');

  const body = ruleOf({ ...menu, ...on('location', location.id), ...hours('6:00', '11:00') });
  const { status, body: rule } = await owner.send(ruleRoutes.create, { body });

  expect(status).toBe(201);
  expect(rule).toMatchObject({
    ...body,
    start_time: '06:00',
    end_date: null,
    priority: 5,
    target_name: 'Soho',
    content_name: 'Menu',
    time_zone: 'Europe/London',
    state: 'running',
  });
  await socket.next('manifest');
  expect((await manifestOf(till)).rules).toMatchObject([{ id: rule.id }]);
  expect(await manifestOf(other)).toMatchObject({ version, rules: [] });
});

it('Acceptance 8: refuses an end date before the start, in a new rule or by a change', async () => {
  const { owner, menu } = await openShop(server);
  const fields = { end_date: 'The end date cannot be before the start date' };
  const body = ruleOf({ ...menu, start_date: '2027-02-14', end_date: '2027-02-13' });
  expect(await owner.send(ruleRoutes.create, { body })).toMatchObject({
    status: 400,
    body: { fields },
  });

  const { id } = await addRule(owner, { ...menu, end_date: '2027-02-13' });
  expect(
    await owner.send(ruleRoutes.update, { params: { id }, body: { start_date: '2027-02-14' } }),
  ).toMatchObject({
    status: 400,
    body: { fields },
  });
});

it('does not widen a rule whose type of target changes without an id', async () => {
  const { owner, till, menu } = await openShop(server);
  const { id } = await addRule(owner, { ...menu, ...on('screen', till.screenId) });
  const { body } = await owner.send(ruleRoutes.update, {
    params: { id },
    body: { target_type: 'tag' },
  });
  expect(body.fields).toEqual({ target_id: 'Choose a tag' });
});

it('refuses the targets and content of another organisation', async () => {
  const [ours, theirs] = [await openShop(server), await openShop(server)];
  for (const fields of [
    theirs.menu,
    { ...ours.menu, ...on('screen', theirs.till.screenId) },
    { ...ours.menu, ...on('location', theirs.location.id) },
    { ...ours.menu, ...on('tag', await theirs.tag('Cafés', [])) },
    { ...ours.menu, ...on('organization', theirs.owner.orgId) },
    { ...ours.menu, content_type: 'layout' },
  ]) {
    expect((await ours.owner.send(ruleRoutes.create, { body: ruleOf(fields) })).status).toBe(404);
  }
});

it('keeps a rule’s age when it is edited, and takes it off screens while paused', async () => {
  const { owner, till, menu, sale } = await openShop(server);
  const [older, newer] = [await addRule(owner, menu), await addRule(owner, sale)];
  const winner = async () => playingAt(await manifestOf(till), server.clock.now()).source_id;

  await owner.call(ruleRoutes.replace, {
    params: { id: older.id },
    body: ruleOf({ ...menu, ...hours('09:00', '17:00') }),
  });
  expect(await winner()).toBe(newer.id);
  await owner.call(ruleRoutes.update, { params: { id: newer.id }, body: { paused: true } });
  expect(await winner()).toBe(older.id);
  await owner.call(ruleRoutes.update, { params: { id: newer.id }, body: { paused: false } });
  expect(await winner()).toBe(newer.id);
  await owner.call(ruleRoutes.remove, { params: { id: newer.id } });
  expect(await winner()).toBe(older.id);
});

it('tells both the old and the new target when a rule is moved', async () => {
  const { owner, till, menu, screenIn } = await openShop(server);
  const leeds = await screenIn('Leeds', 'Europe/London');
  const { id } = await addRule(owner, { ...menu, ...on('screen', till.screenId) });
  const before = await Promise.all([till, leeds].map(manifestOf));
  await owner.call(ruleRoutes.update, { params: { id }, body: on('location', leeds.locationId) });
  expect(await Promise.all([till, leeds].map(manifestOf))).toMatchObject([
    { version: before[0].version + 1, rules: [] },
    { version: before[1].version + 1, rules: [{ id }] },
  ]);
});

it('leaves no rule behind when its content, tag or location is deleted', async () => {
  const { owner, till, menu, sale, tag } = await openShop(server);
  const tagId = await tag('Cafés', [till]);
  const closed = await addLocation(owner, { name: 'Closed' });
  await addRule(owner, sale);
  await addRule(owner, { ...sale, paused: true });
  await addRule(owner, { ...menu, ...on('tag', tagId) });
  await addRule(owner, { ...menu, ...on('location', closed.id) });

  for (const [route, id] of [
    [playlistRoutes.remove, sale.content_id],
    [tagRoutes.remove, tagId],
    [locationRoutes.remove, closed.id],
  ]) {
    const { body } = await owner.send(route, { params: { id } });
    expect(body.used_by[0].type).toBe('schedule_rule');
    await owner.call(route, { params: { id }, query: { force: 'true' } });
  }
  expect((await owner.call(ruleRoutes.list)).items).toEqual([]);
  expect((await manifestOf(till)).rules).toEqual([]);
});

describe('the list', () => {
  const idsIn = async (owner, query) =>
    (await owner.call(ruleRoutes.list, { query })).items.map(({ id }) => id);

  it('judges running, upcoming and ended by the location’s clock', async () => {
    // It is 01:00 on 7 January there.
    const { owner, location, menu } = await openShop(server, 'Pacific/Auckland');
    const add = (fields) => addRule(owner, { ...menu, ...on('location', location.id), ...fields });
    const ended = await add({ end_date: '2027-01-06' });
    const lastNight = await add({ end_date: '2027-01-06', ...hours('22:00', '02:00') });
    const today = await add({ start_date: '2027-01-07' });
    const tomorrow = await add({ start_date: '2027-01-08' });

    expect(await idsIn(owner, { state: 'ended' })).toEqual([ended.id]);
    expect(await idsIn(owner, { state: 'running' })).toEqual([today.id, lastNight.id]);
    expect(await idsIn(owner, { state: 'upcoming' })).toEqual([tomorrow.id]);
    expect(await owner.call(ruleRoutes.counts)).toEqual({ running: 2, upcoming: 1, ended: 1 });
  });

  it('counts and lists by the state that each rule shows, in zones a day apart', async () => {
    const { owner, location, menu, screenIn } = await openShop(server, 'Pacific/Kiritimati');
    const behind = await screenIn('Samoa', 'Pacific/Pago_Pago');
    const day = fc.integer({ min: 3, max: 9 }).map((number) => `2027-01-0${number}`);
    const rule = fc.tuple(
      fc.constantFrom({}, on('location', location.id), on('screen', behind.screenId)),
      fc.constantFrom({}, hours('22:00', '03:00'), hours('00:00', '00:30')),
      fc.array(day, { minLength: 1, maxLength: 2 }).map((days) => {
        const [start_date, end_date = null] = days.sort();
        return { start_date, end_date };
      }),
    );
    const ids = { running: [], upcoming: [], ended: [] };
    for (const parts of fc.sample(rule, { seed: 9, numRuns: 45 })) {
      const { id, state } = await addRule(owner, Object.assign({}, menu, ...parts));
      ids[state].unshift(id);
    }
    for (const query of [{}, { q: 'menu' }]) {
      const counts = await owner.call(ruleRoutes.counts, { query });
      for (const state of Object.keys(ids)) {
        expect(counts[state]).toBe(ids[state].length);
        expect(await idsIn(owner, { ...query, state })).toEqual(ids[state]);
      }
    }
  });

  it('finds rules by words, by content and by the place that they reach', async () => {
    const { owner, location, till, menu, sale, tag, screenIn } = await openShop(server);
    const leeds = await screenIn('Leeds', 'Europe/London');
    const cafes = await addRule(owner, { ...menu, ...on('tag', await tag('Cafés', [till])) });
    const north = await addRule(owner, { ...menu, ...on('screen', leeds.screenId) });
    const all = await addRule(owner, sale);

    expect(await idsIn(owner, { q: 'CAFES menu' })).toEqual([cafes.id]);
    expect(await idsIn(owner, { q: '%' })).toEqual([]);
    expect(await idsIn(owner, { content_id: menu.content_id })).toEqual([north.id, cafes.id]);
    expect(await idsIn(owner, { screen_id: leeds.screenId })).toEqual([all.id, north.id]);
    expect(await idsIn(owner, { location_id: location.id })).toEqual([all.id, cafes.id]);
    expect(await idsIn(owner, on('screen', leeds.screenId))).toEqual([north.id]);
  });

  it('comes in pages, newest first', async () => {
    const owner = await server.signUp({ plan: 'active' });
    const content = await addContent(owner, 'Menu');
    const ids = [];
    for (let count = 0; count < 53; count++) ids.unshift((await addRule(owner, content)).id);
    const first = await owner.call(ruleRoutes.list);
    expect([
      ...first.items.map(({ id }) => id),
      ...(await idsIn(owner, { cursor: first.next_cursor })),
    ]).toEqual(ids);
  });
});

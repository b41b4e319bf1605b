import { forecastRoutes } from '@signage/core/schedules/api';
import { describe, expect, it } from 'vitest';
import { addLocation } from '../../../testing/players';
import { addContent, addRule, hours, on, ruleOf } from '../../../testing/schedules';
import { useServer } from '../../../testing/useServer';
import { openShop } from './shop';

const server = await useServer();

describe('conflicts', () => {
  const conflicts = (owner, fields) =>
    owner.call(forecastRoutes.conflicts, { body: { draft: ruleOf(fields) } });

  it('names the rules, the times and the screens, years ahead too', async () => {
    const { owner, till, menu, sale, screenIn, tag } = await openShop(server);
    const leeds = await screenIn('Leeds', 'Europe/London');
    await screenIn('York', 'Europe/London');
    const day = { start_date: '2033-12-25', end_date: '2033-12-25' };
    const strong = await addRule(owner, {
      ...sale,
      ...on('screen', till.screenId),
      ...day,
      priority: 9,
    });
    const weak = await addRule(owner, { ...sale, priority: 1 });

    const cafes = on('tag', await tag('Cafés', [till, leeds]));
    expect(await conflicts(owner, { ...menu, ...cafes, ...hours('06:00', '11:00') })).toMatchObject(
      {
        screen_count: 2,
        sample_screen_id: till.screenId,
        hidden_by: { count: 1, items: [{ rule: strong, when: [day], screen_names: ['Till'] }] },
        hides: { count: 1, items: [{ rule: weak, screen_names: ['Leeds', 'Till'] }] },
        first_play: { at: '2027-01-07T06:00:00.000Z' },
        never: null,
      },
    );
  });

  it('does not set a rule against itself, or against one for other screens', async () => {
    const { owner, till, menu, sale, screenIn } = await openShop(server);
    await addRule(owner, { ...sale, ...on('screen', (await screenIn('Leeds', 'UTC')).screenId) });
    const fields = { ...menu, ...on('screen', till.screenId) };
    const { id } = await addRule(owner, fields);
    expect(await conflicts(owner, { ...fields, id })).toMatchObject({
      hides: { count: 0 },
      hidden_by: { count: 0 },
    });
  });

  it('works for a location or a tag that has no screens yet', async () => {
    const { owner, menu, sale, tag } = await openShop(server);
    await addRule(owner, { ...sale, priority: 9 });
    for (const target of [
      on('location', (await addLocation(owner)).id),
      on('tag', await tag('New', [])),
    ]) {
      expect(await conflicts(owner, { ...menu, ...target })).toMatchObject({
        screen_count: 0,
        never: 'hidden',
      });
    }
  });

  it('warns about empty content', async () => {
    const { owner } = await openShop(server);
    expect((await conflicts(owner, await addContent(owner, 'Soon', { empty: true }))).never).toBe(
      'empty',
    );
  });
});

it('says why something plays, now or at another time, and what comes next', async () => {
  const { owner, till, menu, sale, assign } = await openShop(server);
  await assign(till, menu);
  const lunch = await addRule(owner, { ...sale, ...hours('11:00', '14:00') });
  await addRule(owner, { ...sale, ...hours('11:00', '15:00'), priority: 1 });
  await addRule(owner, { ...(await addContent(owner, 'Soon', { empty: true })), priority: 9 });
  const explain = (at) =>
    owner.call(forecastRoutes.explain, { query: { screen_id: till.screenId, at } });

  expect(await explain(undefined)).toMatchObject({
    current: { source: 'rule', rule: lunch, content: { name: 'Sale' } },
    hidden_count: 1,
    passed_over: [{ name: 'Soon' }],
    next: { at: '2027-01-06T15:00:00.000Z', source: 'assigned', content: { name: 'Menu' } },
  });
  expect(await explain('2030-07-01T08:00:00Z')).toMatchObject({
    current: { source: 'assigned', rule: null },
    next: { at: '2030-07-01T10:00:00.000Z', rule: lunch },
  });
});

it('says when content assigned under an active rule will show', async () => {
  const { owner, till, menu, sale, screenIn } = await openShop(server);
  await screenIn('Tokyo', 'Asia/Tokyo');
  await addRule(owner, { ...sale, ...hours('11:00', '14:00') });
  expect(
    await owner.call(forecastRoutes.assignment, { body: { filter: {}, ...menu } }),
  ).toMatchObject({
    screen_count: 2,
    waiting_count: 1,
    empty: false,
    longest_wait: {
      screen_name: 'Till',
      content_name: 'Sale',
      shows_at: '2027-01-06T14:00:00.000Z',
    },
  });
  const body = {
    screen_ids: [till.screenId],
    ...(await addContent(owner, 'Soon', { empty: true })),
  };
  expect((await owner.call(forecastRoutes.assignment, { body })).empty).toBe(true);
});

it('says what a move and a change of zone would do', async () => {
  const { owner, location, till, menu, sale } = await openShop(server);
  const tokyo = await addLocation(owner, { name: 'Tokyo', time_zone: 'Asia/Tokyo' });
  const lost = await addRule(owner, {
    ...menu,
    ...on('location', location.id),
    ...hours('11:00', '14:00'),
  });
  const gained = await addRule(owner, { ...sale, ...on('location', tokyo.id) });
  await addRule(owner, { ...menu, ...on('screen', till.screenId), ...hours('06:00', '07:00') });

  expect(
    await owner.call(forecastRoutes.move, {
      body: { screen_ids: [till.screenId], location_id: tokyo.id },
    }),
  ).toMatchObject({
    lost: { items: [lost] },
    gained: { items: [gained] },
    retimed_count: 1,
    shift_minutes: 540,
    first_switch: { screen_name: 'Till', from: 'Menu', to: 'Sale' },
  });
  expect(
    await owner.call(forecastRoutes.zoneChange, {
      body: { location_id: location.id, time_zone: 'America/New_York' },
    }),
  ).toMatchObject({
    lost: { count: 0 },
    retimed_count: 2,
    shift_minutes: -300,
    first_switch: { from: 'Menu', to: null },
  });
});

import { forecastRoutes, ruleRoutes } from '@signage/core/schedules/api';
import { playingAt } from '@signage/core/schedules/engine';
import { expect, it } from 'vitest';
import cases from '../../../../core/src/schedules/__tests__/fixtures/schedule-cases.json';
import { pairScreen } from '../../../testing/players';
import { addContent, addRule, hours, on, ruleOf } from '../../../testing/schedules';
import { useServer } from '../../../testing/useServer';
import { manifestOf, openShop } from './shop';

const server = await useServer();

const TODAY = { from: '2027-01-06', to: '2027-01-06' };
const preview = (member, body) =>
  member.call(forecastRoutes.preview, { body: { ...TODAY, ...body } });
const winners = ({ segments }) =>
  segments.map(({ start, rule_id }) => [start.slice(11, 16), rule_id]);

it('T5: gives every listed case’s winners, in the preview and from the player’s manifest', async () => {
  const { owner, menu, screenIn } = await openShop(server);
  for (const { name, time_zone, from, to, rules, winners } of cases) {
    const screen = await screenIn(name, time_zone);
    const ids = new Map();
    for (const { key, target_type, ...fields } of rules) {
      const target = on(
        target_type,
        target_type === 'screen' ? screen.screenId : screen.locationId,
      );
      ids.set(key, (await addRule(owner, { ...menu, ...target, ...fields })).id);
    }
    const expected = winners.map(([at, key]) => [Date.parse(at), ids.get(key) ?? null]);
    const { segments } = await preview(owner, { screen_id: screen.screenId, from, to });
    expect(
      segments.map((each) => [Date.parse(each.start), each.rule_id]),
      name,
    ).toEqual(expected);
    const manifest = await manifestOf(screen);
    expect(
      expected.map(([at]) => [at, playingAt(manifest, at).source_id]),
      name,
    ).toEqual(expected);
  }
});

it('Acceptance 7: shows priority 7 for the overlap, to a viewer too', async () => {
  const { owner, till, menu, sale, assign } = await openShop(server);
  const loop = await addContent(owner, 'Loop');
  await assign(till, loop);
  const seven = await addRule(owner, { ...sale, ...hours('11:00', '14:00'), priority: 7 });
  const three = await addRule(owner, { ...menu, ...hours('09:00', '17:00'), priority: 3 });
  const { segments } = await preview(await server.addMember(owner, 'viewer'), {
    screen_id: till.screenId,
  });
  expect(segments).toMatchObject([
    { ...loop, rule_id: null, start: '2027-01-06T00:00:00.000Z' },
    { ...menu, rule_id: three.id, hidden_rule_ids: [] },
    { ...sale, rule_id: seven.id, hidden_rule_ids: [three.id], start: '2027-01-06T11:00:00.000Z' },
    { ...menu, rule_id: three.id },
    { ...loop, rule_id: null, end: '2027-01-07T00:00:00.000Z' },
  ]);
});

it('T4: plays priority 3 when priority 7 is empty, and says so', async () => {
  const { owner, till, menu } = await openShop(server);
  const seven = await addRule(owner, {
    ...(await addContent(owner, 'Soon', { empty: true })),
    priority: 7,
  });
  const three = await addRule(owner, { ...menu, priority: 3 });
  expect((await preview(owner, { screen_id: till.screenId })).segments).toMatchObject([
    { rule_id: three.id, empty_rule_ids: [seven.id] },
  ]);
});

it('serves one rule on a tag at each site’s own 06:00', async () => {
  const { owner, till, menu, screenIn, tag } = await openShop(server);
  const screens = [
    till,
    await screenIn('Tokyo', 'Asia/Tokyo'),
    await screenIn('Boston', 'America/New_York'),
  ];
  await addRule(owner, {
    ...menu,
    ...on('tag', await tag('Cafés', screens)),
    ...hours('06:00', '11:00'),
  });
  const starts = [];
  for (const { locationId } of screens)
    starts.push((await preview(owner, { location_id: locationId })).segments[1].start);
  expect(starts).toEqual([
    '2027-01-06T06:00:00.000Z',
    '2027-01-05T21:00:00.000Z',
    '2027-01-06T11:00:00.000Z',
  ]);
});

it('shows for a location what all its screens share, and counts those that differ', async () => {
  const { owner, location, till, menu, sale, tag } = await openShop(server);
  await pairScreen(server, owner, { locationId: location.id });
  const shared = await addRule(owner, { ...menu, ...on('location', location.id) });
  await addRule(owner, { ...sale, ...on('tag', await tag('Tills', [till])) });
  expect(await preview(owner, { location_id: location.id })).toMatchObject({
    segments: [{ rule_id: shared.id }],
    differing_screens: 1,
  });
});

it('places a new draft as the newest rule and an edit at its own age, saving neither', async () => {
  const { owner, till, menu, sale, screenIn } = await openShop(server);
  const older = await addRule(owner, { ...menu, paused: true });
  const newer = await addRule(owner, { ...sale, ...hours('09:00', '17:00') });
  const withDraft = async (fields) =>
    winners(
      await preview(owner, { screen_id: till.screenId, draft: ruleOf({ ...menu, ...fields }) }),
    );

  expect(await withDraft({})).toEqual([['00:00', 'draft']]);
  expect(await withDraft({ id: older.id })).toEqual([
    ['00:00', older.id],
    ['09:00', newer.id],
    ['17:00', older.id],
  ]);
  const leeds = await screenIn('Leeds', 'Europe/London');
  expect(await withDraft({ id: newer.id, ...on('screen', leeds.screenId) })).toEqual([
    ['00:00', null],
  ]);
  expect((await owner.call(ruleRoutes.list)).items).toEqual([newer, older]);
});

it('shows an ended rule in a past month', async () => {
  const { owner, till, menu } = await openShop(server);
  const { id } = await addRule(owner, { ...menu, end_date: '2026-11-30' });
  const past = await preview(owner, {
    screen_id: till.screenId,
    from: '2026-11-01',
    to: '2026-12-31',
  });
  expect(past.segments).toMatchObject([
    { rule_id: id, end: '2026-12-01T00:00:00.000Z' },
    { rule_id: null },
  ]);
});

it.each([
  { to: '2027-01-05' },
  { to: '2029-01-01' },
  { to: '9999-01-01T00:00:00Z' },
  { to: 'soon' },
])('refuses the span %j', async (span) => {
  const { owner, till } = await openShop(server);
  const { status, body } = await owner.send(forecastRoutes.preview, {
    body: { screen_id: till.screenId, ...TODAY, ...span },
  });
  expect([status, Object.keys(body.fields)]).toEqual([400, ['to']]);
});

import fc from 'fast-check';
import { playingAt } from '@signage/core/schedules/engine';
import { expect, test } from 'vitest';
import { at, plan, rule, scenario } from '../../../../core/src/schedules/__tests__/plans';
import { layout, media, playlist, slot } from '../../__tests__/programmes';
import { planInUse, programmeIdAt, withoutDeleted } from '../planInUse';

const NOON = at('2027-03-01T12:00:00Z');
const takeover = (content_id) => ({
  id: 't',
  content_id,
  starts_at: '2027-03-01T00:00:00Z',
  ends_at: null,
});
const lunch = (content_id, id = 'lunch') =>
  rule(id, { content_id, start_time: '11:00', end_time: '14:00' });

/** The hash of what plays while only these hashes of the latest plan are held. */
function plays(before, latest, held, when = NOON) {
  const inUse = planInUse(before, latest, ({ hash }) => held.includes(hash), NOON);
  return inUse.content[programmeIdAt(inUse, latest, when)]?.hash ?? 'idle';
}

test('O5: the old version plays until the new is held', () => {
  const before = plan([], { assigned_id: 'A' });
  const latest = { ...before, content: { A: { ...before.content.A, hash: 'A2' } } };
  expect([plays(before, latest, []), plays(before, latest, ['A2'])]).toEqual(['A', 'A2']);
});

test('a new assignment waits for its content', () => {
  expect(plays(plan([], { assigned_id: 'A' }), plan([], { assigned_id: 'B' }), [])).toBe('A');
});

test('a rule whose content changed plays the old content, in its new window', () => {
  const before = plan([lunch('L')], { assigned_id: 'A' });
  const latest = plan([{ ...lunch('M'), end_time: '13:00' }], { assigned_id: 'A' });
  expect(plays(before, latest, ['A'])).toBe('L');
  expect(plays(before, latest, ['A'], at('2027-03-01T13:30:00Z'))).toBe('A');
});

test('a takeover of held content starts and stops while something else downloads', () => {
  const before = plan([], { assigned_id: 'A' });
  const during = plan([], { assigned_id: 'big', takeovers: [takeover('T')] });
  expect(plays(before, during, ['T'])).toBe('T');
  const inUse = planInUse(before, during, ({ id }) => id === 'T', NOON);
  expect(plays(inUse, plan([], { assigned_id: 'big' }), [])).toBe('A');
});

test('a rule that replaces another is covered by what was on show, but only in its window', () => {
  const before = plan([lunch('L')]);
  const latest = plan([lunch('M', 'new')]);
  expect(plays(before, latest, [])).toBe('L');
  expect(plays(before, latest, [], at('2027-03-01T15:00:00Z'))).toBe('idle');
});

test('a first download shows the idle image', () => {
  expect(plays(undefined, plan([], { assigned_id: 'A' }), [])).toBe('idle');
});

test('only held content is named, a held winner always plays, and a whole plan is the latest', () => {
  const some = fc.subarray(['a', 'b', 'c', 'dated']);
  fc.assert(
    fc.property(
      scenario,
      scenario,
      some,
      fc.nat(5759),
      (old, { plan: fresh, from }, held, minute) => {
        const now = from + minute * 60_000;
        // So that nothing held before is a version of anything in the latest plan.
        const before = JSON.parse(JSON.stringify(old.plan).replace(/"(a|b|c|dated)"/g, '"old-$1"'));
        const inUse = planInUse(before, fresh, ({ id }) => held.includes(id), now);
        for (const id of Object.keys(inUse.content))
          expect(held.includes(id) || id in before.content).toBe(true);

        const winner = playingAt(fresh, now).content_id;
        const shown = programmeIdAt(inUse, fresh, now);
        const standsInForDated = !held.includes('dated') && 'dated' in fresh.content;
        if (!winner || (held.includes(winner) && !standsInForDated)) expect(shown).toBe(winner);
        expect(planInUse(before, fresh, () => true, now)).toEqual(fresh);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('deleted content leaves slots and zones, and a deleted playlist has none', () => {
  const text = { kind: 'text', text: 'Hello' };
  const programme = playlist([
    'A',
    'B',
    slot('both', { content: layout('L', [media('A'), text]) }),
    slot('only', { content: layout('M', [media('A')]) }),
  ]);
  const left = withoutDeleted(programme, new Set(['A']));
  expect(left.slots.map(({ id }) => id)).toEqual(['B', 'both']);
  expect(left.slots[1].content.zones.map((zone) => zone.content)).toEqual([text]);
  expect(withoutDeleted(programme, new Set(['playlist'])).slots).toEqual([]);
  expect(withoutDeleted(programme, new Set(['other']))).toBe(programme);
});

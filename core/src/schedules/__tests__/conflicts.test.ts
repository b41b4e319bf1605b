import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findConflicts } from '../conflicts';
import { timeline } from '../engine';
import { at, canPlay, isActive, plan, rule, scenario } from './plans';

const NOW = at('2027-01-06T12:00:00Z');
const hours = (start_time, end_time, more = {}) => ({ start_time, end_time, ...more });

/** The last rule is the one under study. */
const study = (rules, fields = {}) =>
  findConflicts(rules.at(-1), [{ name: 'Window', plan: plan(rules, fields) }], NOW);

it('says what a rule hides and what hides it, and when', () => {
  const found = study([
    rule('weak', hours('09:00', '12:00', { priority: 3, weekdays: [1, 6] })),
    rule('strong', hours('13:00', '17:00', { priority: 9, end_date: '2027-01-31' })),
    rule('touching', hours('14:00', '18:00')),
    rule('ours', hours('11:00', '14:00', { priority: 7, weekdays: [1, 2, 3, 4, 5] })),
  ]);
  expect(found.hides).toEqual([
    {
      rule_id: 'weak',
      when: [hours('11:00', '12:00', { start_date: '2027-01-11', end_date: null, weekdays: [1] })],
      whole: false,
      screen_count: 1,
      screen_names: ['Window'],
    },
  ]);
  expect(found.hidden_by).toMatchObject([
    { rule_id: 'strong', when: [hours('13:00', '14:00', { end_date: '2027-01-29' })] },
  ]);
  expect(found).toMatchObject({ never: null, first_play: { at: '2027-01-06T12:00:00.000Z' } });
});

it('finds a single overlap a century ahead', () => {
  const day = { start_date: '2127-03-03', end_date: '2127-03-03' };
  expect(study([rule('far', { ...day, priority: 9 }), rule('ours')]).hidden_by).toMatchObject([
    { rule_id: 'far', when: [day], whole: false },
  ]);
});

it('words an overlap that crosses midnight as one night', () => {
  const night = hours('22:00', '02:00', { weekdays: [5, 7] });
  expect(study([rule('bar', night), rule('ours')]).hides).toMatchObject([
    { when: [{ ...night, start_date: '2027-01-08' }], whole: true },
  ]);
});

it('counts only the screens that both rules reach', () => {
  const [own, ours] = [rule('own', { priority: 9 }), rule('ours')];
  const screens = ['A', 'B', 'C', 'D', 'E'].map((name) => ({
    name,
    plan: plan(name === 'A' ? [ours] : [own, ours]),
  }));
  expect(findConflicts(ours, screens, NOW)).toMatchObject({
    hidden_by: [{ screen_count: 4, screen_names: ['B', 'C', 'D'], whole: true }],
    shut_out_count: 4,
    never: null,
  });
});

it('is not hidden by a rule with empty content', () => {
  const rules = [rule('strong', { priority: 9 }), rule('ours')];
  expect(study(rules, { playable: { 'strong-content': [] } }).hidden_by).toEqual([]);
});

it('warns of content that runs out before the rule does', () => {
  const playable = { 'ours-content': [{ start_date: null, end_date: '2027-06-01' }] };
  expect(study([rule('ours')], { playable })).toMatchObject({ sometimes_empty: true, never: null });
});

it('counts a day once when several dated items cover it', () => {
  const playable = {
    'strong-content': [
      { start_date: '2027-03-01', end_date: null },
      { start_date: null, end_date: '2027-06-01' },
    ],
  };
  const found = study([rule('strong', { priority: 9 }), rule('ours')], { playable });
  expect(found.hidden_by).toMatchObject([{ when: [{ end_date: null }], whole: true }]);
});

describe('a rule that can never play', () => {
  const oneDay = (date, more) => rule('ours', { start_date: date, end_date: date, ...more });

  it.each([
    ['past', [oneDay('2027-01-06', hours('06:00', '11:00'))], {}],
    ['no_such_day', [oneDay('2027-02-14', { weekdays: [1] })], {}],
    ['empty', [rule('ours')], { playable: { 'ours-content': [] } }],
    [
      'skipped_hour',
      [oneDay('2027-03-28', hours('01:10', '01:50'))],
      { time_zone: 'Europe/London' },
    ],
    [
      'hidden',
      [
        rule('day', hours('06:00', '18:00', { priority: 6 })),
        rule('night', hours('18:00', '06:00', { priority: 6 })),
        rule('ours'),
      ],
      {},
    ],
  ])('%s', (never, rules, fields) => {
    expect(study(rules, fields)).toMatchObject({ never, first_play: null });
  });

  it('is not one that waits years for a stronger rule to end', () => {
    const found = study([rule('long', { priority: 6, end_date: '2040-06-30' }), rule('ours')]);
    expect(found).toMatchObject({ never: null, first_play: { at: '2040-07-01T00:00:00.000Z' } });
  });
});

it('agrees with the wall clock and the timeline for any rules', { timeout: 120_000 }, () => {
  fc.assert(
    fc.property(scenario, ({ plan, from, to }) => {
      const [ours, ...others] = plan.rules;
      fc.pre(others.length > 0);
      const found = findConflicts(ours, [{ name: 'Window', plan }], from);
      const active = (timing, now) => isActive(timing, now, plan.time_zone);
      for (const other of others) {
        const loses = other.priority >= ours.priority;
        const clash = found[loses ? 'hidden_by' : 'hides'].find((c) => c.rule_id === other.id);
        const winner = loses ? other : ours;
        for (let now = from; now < to; now += 5 * 60_000) {
          const expected =
            active(ours, now) && active(other, now) && canPlay(plan, winner.content_id, now);
          if (expected !== (clash?.when.some((when) => active(when, now)) ?? false)) return false;
        }
      }
      const first = timeline({ ...plan, takeovers: [] }, from, from + 40 * 86_400_000).find(
        (segment) => segment.source_id === ours.id,
      );
      expect(found.first_play && at(found.first_play.at)).toBe(first?.start ?? null);
    }),
    { seed: 6, numRuns: 150 },
  );
});

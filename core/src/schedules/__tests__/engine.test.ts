import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { firstWhen, playingAt, timeline } from '../engine';
import cases from './fixtures/schedule-cases.json';
import { at, plan, readPlan, rule, scenario } from './plans';

function nextChange(subject, now) {
  const { source, source_id } = playingAt(subject, now);
  return firstWhen(subject, now, (next) => next.source !== source || next.source_id !== source_id);
}

describe.each(cases)('$name', ({ time_zone, from, to, rules, winners }) => {
  const subject = plan(
    rules.map(({ key, target_type, ...fields }) => rule(key, fields)),
    { time_zone },
  );
  const expected = winners.map(([instant, key]) => [at(instant), key]);

  it('is previewed', () => {
    const segments = timeline(subject, at(from), at(to));
    expect(segments.map((each) => [each.start, each.source_id])).toEqual(expected);
    expect(segments.at(-1).end).toBe(at(to));
  });

  it('is played from change to change', () => {
    const played = [];
    for (let now = at(from); now !== null && now < at(to); now = nextChange(subject, now)) {
      played.push([now, playingAt(subject, now).source_id]);
    }
    expect(played).toEqual(expected);
  });
});

describe('the order of play', () => {
  const noon = at('2027-06-07T12:00:00Z');

  it('is a takeover, the rules, the assigned content, then idle', () => {
    const subject = plan(
      [rule('lunch', { start_time: '11:00', end_time: '14:00', priority: 10 })],
      {
        assigned_id: 'loop',
        playable: { loop: [{ start_date: null, end_date: '2027-06-07' }] },
        takeovers: [
          {
            id: 'alarm',
            content_id: 'exit',
            starts_at: '2027-06-07T12:00:00Z',
            ends_at: '2027-06-07T12:15:30Z',
          },
        ],
      },
    );
    expect(timeline(subject, noon, at('2027-06-08T01:00:00Z'))).toMatchObject([
      { source: 'takeover', end: at('2027-06-07T12:15:30Z'), hidden_rule_ids: ['lunch'] },
      { source: 'rule', content_id: 'lunch-content', end: at('2027-06-07T14:00:00Z') },
      { source: 'assigned', content_id: 'loop', end: at('2027-06-08T00:00:00Z') },
      { source: 'idle', content_id: null },
    ]);
  });

  it('T4: passes over a stronger rule whose content is empty, and names it', () => {
    const subject = plan([rule('seven', { priority: 7 }), rule('three', { priority: 3 })], {
      playable: { 'seven-content': [] },
    });
    expect(timeline(subject, noon, noon + 1000)).toMatchObject([
      { source_id: 'three', empty_rule_ids: ['seven'], hidden_rule_ids: [] },
    ]);
  });
});

describe('firstWhen', () => {
  const now = at('2027-01-06T12:00:00Z');

  it('finds a change decades ahead', () => {
    const subject = plan([rule('far', { start_date: '2150-07-01', start_time: '09:00' })], {
      time_zone: 'Asia/Tokyo',
    });
    expect(nextChange(subject, now)).toBe(at('2150-07-01T00:00:00Z'));
  });

  it('finds the day on which content first has something to play', () => {
    const playable = { 'sale-content': [{ start_date: '2029-05-01', end_date: null }] };
    expect(nextChange(plan([rule('sale')], { playable }), now)).toBe(at('2029-05-01T00:00:00Z'));
  });

  it('looks past a weekly window that a clock change skips', () => {
    const timing = { start_time: '02:10', end_time: '02:50', weekdays: [7] };
    const subject = plan([rule('sunday', timing)], { time_zone: 'America/New_York' });
    expect(nextChange(subject, at('2027-03-07T08:00:00Z'))).toBe(at('2027-03-21T06:10:00Z'));
  });

  it('is null when nothing will ever change', () => {
    const hidden = rule('weak', { start_date: '2030-01-01', start_time: '09:00', priority: 1 });
    expect(nextChange(plan([rule('base'), hidden]), now)).toBeNull();
    expect(nextChange(plan([]), now)).toBeNull();
  });
});

describe('T5: any rules, around a clock change', { timeout: 120_000 }, () => {
  it('the timeline matches a minute-by-minute reading of the wall clock', () => {
    fc.assert(
      fc.property(scenario, ({ plan, from, to }) => {
        const expected = [];
        for (let now = from; now < to; now += 60_000) {
          const { winner, hidden, empty } = readPlan(plan, now);
          let last = expected.at(-1);
          if (last?.source !== winner.source || last.source_id !== winner.source_id) {
            last = { ...winner, start: now, hidden_rule_ids: new Set(), empty_rule_ids: new Set() };
            expected.push(last);
          }
          last.end = now + 60_000;
          hidden.forEach((id) => last.hidden_rule_ids.add(id));
          empty.forEach((id) => last.empty_rule_ids.add(id));
        }
        const actual = timeline(plan, from, to).map((each) => ({
          ...each,
          hidden_rule_ids: new Set(each.hidden_rule_ids),
          empty_rule_ids: new Set(each.empty_rule_ids),
        }));
        expect(actual).toEqual(expected);
      }),
      { seed: 6, numRuns: 150 },
    );
  });

  it('the player agrees with the preview at any instant', () => {
    fc.assert(
      fc.property(scenario, fc.nat(345_599_999), ({ plan, from }, later) => {
        const now = from + later;
        const [current, next] = timeline(plan, now, now + 40 * 86_400_000);
        expect(current).toMatchObject(playingAt(plan, now));
        expect(nextChange(plan, now)).toBe(next?.start ?? null);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});

import { expect, it } from 'vitest';
import { changesOf, waitsForAssigned } from '../effects';
import { at, plan, rule } from './plans';

const NOW = at('2027-01-06T08:00:00Z');
const breakfast = rule('breakfast', { start_time: '06:00', end_time: '11:00' });

it('says how long assigned content waits on each screen, longest first', () => {
  const screen = (name, rules) => ({ name, plan: plan(rules, { assigned_id: 'loop' }) });
  const waits = waitsForAssigned(
    [
      screen('free', []),
      screen('counter', [breakfast]),
      screen('covered', [rule('always')]),
      screen('already showing it', [rule('same', { content_id: 'loop' })]),
    ],
    NOW,
  );
  expect(waits.map(({ screen, until }) => [screen.name, until])).toEqual([
    ['covered', Infinity],
    ['counter', at('2027-01-06T11:00:00Z')],
  ]);
});

it('names the rules that a move loses, gains and puts on another clock', () => {
  const over = rule('over', { end_date: '2027-01-05' });
  const before = plan([breakfast, rule('london', { priority: 1 }), over]);
  const after = plan([breakfast, rule('tokyo', { priority: 1 })], { time_zone: 'Asia/Tokyo' });
  expect(changesOf([{ name: 'Counter', before, after }], NOW)).toEqual({
    lost: ['london'],
    gained: ['tokyo'],
    retimed: ['breakfast'],
    shift_minutes: 540,
    switches: [{ name: 'Counter', from: 'breakfast-content', to: 'tokyo-content' }],
  });
});

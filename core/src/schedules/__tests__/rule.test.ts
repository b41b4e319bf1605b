import { expect, it } from 'vitest';
import { ruleChanges, ruleInput } from '../rule';

const ID = '8f0c1c0e-5b7a-4d55-9c53-0d2f4a3b6e11';
const valid = {
  target_type: 'location',
  target_id: ID,
  content_type: 'playlist',
  content_id: ID,
  start_date: '2027-02-14',
  start_time: '06:00',
  end_time: '11:00',
};

const refused = (fields) =>
  ruleInput.safeParse({ ...valid, ...fields }).error?.issues.map((issue) => issue.path.join('.'));

it.each([
  ['end_date', { end_date: '2027-02-13' }],
  ['start_date', { start_date: '2027-02-30' }],
  ['start_time', { start_time: '24:00' }],
  ['start_time', { start_time: '06:00:30' }],
  ['end_time', { end_time: '24:01' }],
  ['end_time', { end_time: '6:00' }],
  ['weekdays', { weekdays: [] }],
  ['weekdays', { weekdays: [0, 1] }],
  ['weekdays', { weekdays: [1.5] }],
  ['priority', { priority: 11 }],
  ['priority', { priority: 2.5 }],
  ['target_id', { target_id: null }],
])('names %s when refusing %j', (field, fields) => {
  expect(refused(fields)).toEqual([field]);
});

it('names a wrong end date even while no content is chosen', () => {
  expect(refused({ content_id: '', end_date: '2027-01-01' })).toEqual(['content_id', 'end_date']);
});

it('takes times and weekdays as people write them', () => {
  const typed = { ...valid, start_time: ' 6:00', end_time: '11:00:00', weekdays: [5, 1, 5] };
  expect(ruleInput.parse(typed)).toEqual(ruleInput.parse({ ...valid, weekdays: [1, 5] }));
});

it('adds no defaults to a change', () => {
  expect(ruleChanges.parse({ paused: true })).toEqual({ paused: true });
});

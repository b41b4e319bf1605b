import { Settings } from 'luxon';
import { layOut, windowAt } from '../calendar/days';
import { hoursOf } from '../calendar/labels';
import { datesOf, step } from '../calendar/spans';

beforeAll(() => void (Settings.defaultLocale = 'en-GB'));

const rule = (id, start_time, end_time) => ({
  id,
  content_id: id,
  start_date: '2027-01-01',
  end_date: null,
  start_time,
  end_time,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  priority: 5,
});

/** Each run is its start, then the winning rule and those it hides. The last only ends the span. */
function draw(rules, runs) {
  const segments = runs.slice(0, -1).map(([start, id = null, ...hidden_rule_ids], index) => ({
    start,
    end: runs[index + 1][0],
    rule_id: id,
    content_id: id,
    hidden_rule_ids,
    empty_rule_ids: [],
  }));
  const content = rules.map(({ id }) => ({ id, name: id }));
  return layOut({ time_zone: 'America/New_York', segments, rules, content });
}

const blocks = (day) => day.blocks.map((block) => `${hoursOf(block)} ${block.name}`);

test('splits a night at midnight, and marks a hidden rule only in its own hours', () => {
  const days = draw(
    [rule('bar', '22:00', '02:00'), rule('news', '23:30', '00:30')],
    [['2027-06-11T04:00Z'], ['2027-06-12T02:00Z', 'bar', 'news'], ['2027-06-12T06:00Z']],
  );
  const [friday, saturday] = [days.get('2027-06-11'), days.get('2027-06-12')];
  expect(blocks(friday)).toEqual(['00:00–22:00 null', '22:00–24:00 bar']);
  expect(blocks(saturday)).toEqual(['00:00–02:00 bar']);
  expect([...friday.shadows, ...saturday.shadows].map(hoursOf)).toEqual([
    '23:30–24:00',
    '00:00–00:30',
  ]);
});

test('keeps 09:00 at 09:00 on the day that the clocks go forward', () => {
  const days = draw(
    [rule('open', '09:00', '17:00')],
    [['2027-03-14T05:00Z'], ['2027-03-14T13:00Z', 'open'], ['2027-03-14T21:00Z']],
  );
  expect(blocks(days.get('2027-03-14'))).toEqual(['00:00–09:00 null', '09:00–17:00 open']);
});

test('draws a repeated hour once', () => {
  const days = draw(
    [rule('twice', '01:15', '01:45')],
    [
      ['2027-11-07T04:00Z'],
      ['2027-11-07T05:15Z', 'twice'],
      ['2027-11-07T05:45Z'],
      ['2027-11-07T06:15Z', 'twice'],
      ['2027-11-07T06:45Z'],
      ['2027-11-08T05:00Z'],
    ],
  );
  expect(blocks(days.get('2027-11-07'))).toEqual([
    '00:00–01:15 null',
    '01:15–01:45 twice',
    '01:45–24:00 null',
  ]);
});

test('a tap in a long gap takes its hour, held within the gap', () => {
  expect(hoursOf(windowAt({ start: 570, end: 1440 }, 580))).toBe('09:30–10:00');
  expect(hoursOf(windowAt({ start: 570, end: 1440 }, 1441))).toBe('23:00–24:00');
});

test('a month is whole weeks from Monday, and stepping from the 31st skips no month', () => {
  const dates = datesOf('2027-05-20', 'month');
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-04-26', '2027-06-06', 42]);
  expect(step('2027-01-31', 'month', 1)).toBe('2027-02-28');
});

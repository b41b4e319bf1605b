// Builders and generators of plans, and a slow, plain reading of them to compare the engine with.
import fc from 'fast-check';
import { DateTime } from 'luxon';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const ALWAYS = [{ start_date: null, end_date: null }];
export const at = Date.parse;

export const rule = (id, fields = {}) => ({
  id,
  content_id: `${id}-content`,
  start_date: '2027-01-01',
  end_date: null,
  start_time: '00:00',
  end_time: '24:00',
  weekdays: EVERY_DAY,
  priority: 5,
  ...fields,
});

/** All content can always play, except as `playable` says. */
export function plan(rules, { playable = {}, ...fields }: Record<string, unknown> = {}) {
  const base = { time_zone: 'UTC', takeovers: [], assigned_id: null, rules, ...fields };
  const ids = [...base.rules, ...base.takeovers].map((each) => each.content_id);
  if (base.assigned_id) ids.push(base.assigned_id);
  const content = Object.fromEntries(
    ids.map((id) => [id, { type: 'playlist', id, hash: id, playable: playable[id] ?? ALWAYS }]),
  );
  return { ...base, content };
}

/** Zones, each with a day on which its clocks change, if they ever do. */
const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Berlin', '2027-10-31'],
  ['Europe/London', '2027-03-28'],
  ['America/Santiago', '2027-09-05'],
  ['America/Santiago', '2027-04-04'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Antarctica/Troll', '2027-10-31'],
  ['Pacific/Apia', '2011-12-30'],
  ['Asia/Kathmandu', '2028-02-29'],
  ['Pacific/Kiritimati', '2027-12-31'],
];

const shift = (date, days) => DateTime.fromISO(date, { zone: 'UTC' }).plus({ days }).toISODate();
const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);

/** A random plan, with a span of four days around a clock change. */
export const scenario = fc.constantFrom(...CLOCK_CHANGES).chain(([time_zone, date]) => {
  const from = at(`${shift(date, -2)}T00:00:00Z`);
  const to = at(`${shift(date, 2)}T00:00:00Z`);
  // Clocks change at night, so favour those hours.
  const minute = fc.oneof(
    fc.nat(1439),
    fc.nat(20).map((quarter) => (1380 + quarter * 15) % 1440),
  );
  const dates = fc
    .tuple(fc.integer({ min: -5, max: 2 }), fc.option(fc.nat(5), { freq: 2 }))
    .map(([start, length]) => ({
      start_date: shift(date, start),
      end_date: length === null ? null : shift(date, start + length),
    }));
  const content = fc.constantFrom('a', 'b', 'c', 'dated');
  const instant = fc.nat(5760).map((minutes) => new Date(from + minutes * 60_000).toISOString());
  const rules = fc
    .tuple(dates, minute, minute, fc.subarray(EVERY_DAY, { minLength: 1 }), fc.nat(2), content)
    .map(([days, start, end, weekdays, priority, content_id]) => ({
      ...days,
      start_time: start === end ? '00:00' : clock(start),
      end_time: start === end ? '24:00' : clock(end),
      weekdays,
      priority: priority + 1,
      content_id,
    }));
  const takeover = fc.record({
    content_id: content,
    starts_at: instant,
    ends_at: fc.option(instant),
  });
  return fc
    .tuple(
      fc.array(rules, { maxLength: 8 }),
      fc.array(takeover, { maxLength: 2 }),
      fc.option(content, { freq: 2 }),
      fc.array(dates, { maxLength: 2 }),
    )
    .map(([rules, takeovers, assigned_id, dated]) => ({
      from,
      to,
      plan: plan(
        rules.map((each, index) => ({ id: `rule${index}`, ...each })),
        {
          time_zone,
          assigned_id,
          takeovers: takeovers.map((each, index) => ({ id: `takeover${index}`, ...each })),
          playable: { dated },
        },
      ),
    }));
});

const readings = new Map();

function readClock(ms, zone) {
  const key = `${zone} ${ms}`;
  if (!readings.has(key)) {
    const now = DateTime.fromMillis(ms, { zone });
    const day = DateTime.fromISO(now.toISODate(), { zone: 'UTC' });
    const [today, yesterday] = [day, day.minus({ days: 1 })].map((each) => ({
      date: each.toISODate(),
      weekday: each.weekday,
    }));
    readings.set(key, { time: now.toFormat('HH:mm'), today, yesterday });
  }
  return readings.get(key);
}

const within = (range, date) =>
  (!range.start_date || range.start_date <= date) && (!range.end_date || date <= range.end_date);

export function isActive(rule, ms, zone) {
  const { time, today, yesterday } = readClock(ms, zone);
  const startsOn = (day) => within(rule, day.date) && rule.weekdays.includes(day.weekday);
  if (rule.start_time < rule.end_time) {
    return startsOn(today) && rule.start_time <= time && time < rule.end_time;
  }
  return (
    (startsOn(today) && time >= rule.start_time) || (startsOn(yesterday) && time < rule.end_time)
  );
}

export const canPlay = (plan, id, ms) =>
  plan.content[id].playable.some((days) => within(days, readClock(ms, plan.time_zone).today.date));

/** Reads the wall clock with Luxon and applies the rules as the manual words them. */
export function readPlan(plan, ms) {
  const takeovers = plan.takeovers
    .filter((each) => at(each.starts_at) <= ms && (!each.ends_at || ms < at(each.ends_at)))
    .map((each) => ({ source: 'takeover', source_id: each.id, content_id: each.content_id }));
  const rules = plan.rules
    .filter((each) => isActive(each, ms, plan.time_zone))
    .sort((a, b) => a.priority - b.priority)
    .map((each) => ({ source: 'rule', source_id: each.id, content_id: each.content_id }));
  const order = [
    ...takeovers.reverse(),
    ...rules.reverse(),
    ...(plan.assigned_id
      ? [{ source: 'assigned', source_id: null, content_id: plan.assigned_id }]
      : []),
    { source: 'idle', source_id: null, content_id: null },
  ];
  const rank = order.findIndex((each) => !each.content_id || canPlay(plan, each.content_id, ms));
  const ruleIds = (list) => list.filter((each) => each.source === 'rule').map((r) => r.source_id);
  return {
    winner: order[rank],
    empty: ruleIds(order.slice(0, rank)),
    hidden: ruleIds(order.slice(rank + 1)),
  };
}

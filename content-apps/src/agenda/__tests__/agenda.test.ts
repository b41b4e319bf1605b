import { expect, test } from 'vitest';
import { calendar } from '../../../testing/documents';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const AT = '2027-06-30T12:00:00Z';
const now = Date.parse(AT);
const BERLIN = 'TZID=W. Europe Standard Time';
const put = (...events) => feeds.put('/a.ics', calendar(...events));
const startsOf = async (url, options = { now }) =>
  (await load({ url }, options)).events.map(({ start }) =>
    new Date(start).toISOString().slice(5, 16),
  );

test('T6: 09:00 on 1 July in "W. Europe Standard Time" is 07:00 UTC', async () => {
  const url = put([
    'SUMMARY:Review',
    `DTSTART;${BERLIN}:20270701T090000`,
    `DTEND;${BERLIN}:20270701T100000`,
  ]);
  expect(await startsOf(url)).toEqual(['07-01T07:00']);
  expect(await read({ url }, { at: AT, fetchedAt: now, timeZone: 'UTC' })).toContain(
    '07:00 Tomorrow Review',
  );
});

test.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])(
  'T6: an all-day event is on the same day in %s',
  async (timeZone) => {
    const url = put(['SUMMARY:Fair', 'DTSTART;VALUE=DATE:20270704', 'DTEND;VALUE=DATE:20270705']);
    expect(await read({ url }, { at: AT, fetchedAt: now, timeZone })).toContain(
      'All day Sun 4 Jul Fair',
    );
  },
);

test('repeats keep their local time across a clock change', async () => {
  const url = put(['DTSTART;TZID=America/New_York:20150104T090000', 'RRULE:FREQ=WEEKLY']);
  const starts = await startsOf(url, { now: Date.parse('2027-03-06') });
  expect(starts.slice(0, 2)).toEqual(['03-07T14:00', '03-14T13:00']);
});

test.each([
  'DAILY;INTERVAL=3',
  'DAILY;BYDAY=MO,FR',
  'WEEKLY;INTERVAL=2;BYDAY=SU,TU',
  'WEEKLY;INTERVAL=3;BYDAY=SU,WE;WKST=SU',
])('an old series gives the same days as when every repeat is counted: %s', async (rule) => {
  const from2020 = (more) =>
    startsOf(put([`DTSTART;${BERLIN}:20200105T003000`, `RRULE:FREQ=${rule}${more}`]));
  const counted = await from2020(';COUNT=9999');
  expect(counted.length).toBeGreaterThan(0);
  expect(await from2020('')).toEqual(counted);
});

test('obeys skipped, moved, cancelled and added repeats, and the last date', async () => {
  const changed = (day, ...lines) => [
    'UID:x',
    `RECURRENCE-ID;${BERLIN}:202707${day}T090000`,
    ...lines,
  ];
  const url = put(
    [
      'UID:x',
      `DTSTART;${BERLIN}:20270701T090000`,
      'RRULE:FREQ=DAILY;UNTIL=20270706T070000Z',
      'EXDATE:20270702T070000Z',
      'EXDATE;VALUE=DATE:20270705',
      'RDATE:20270710T120000Z',
    ],
    changed('03', `DTSTART;${BERLIN}:20270708T150000`),
    changed('04', `DTSTART;${BERLIN}:20270704T090000`, 'STATUS:CANCELLED'),
  );
  expect(await startsOf(url)).toEqual(['07-01T07:00', '07-06T07:00', '07-08T13:00', '07-10T12:00']);
});

test('uses a zone that the calendar defines, and names one that nobody does', async () => {
  const text = calendar(['DTSTART;TZID=Head Office:20270701T090000']);
  const zone =
    'BEGIN:VTIMEZONE\nTZID:Head Office\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE\n';
  expect(await startsOf(feeds.put('/z.ics', text.replace('BEGIN:VEVENT', `${zone}$&`)))).toEqual([
    '07-01T03:30',
  ]);
  await expect(startsOf(feeds.put('/z.ics', text))).rejects.toThrow('“Head Office”');
});

test('stray spaces and old line ends change nothing', async () => {
  const text = calendar(['DTSTART:20270701T090000Z']).replaceAll('\r\n', '  \r');
  expect(await startsOf(feeds.put('/untidy.ics', text))).toEqual(['07-01T09:00']);
});

test('a repeat that can never happen is refused, and does not hang', async () => {
  const url = put(['DTSTART:20270701T090000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']);
  await expect(startsOf(url)).rejects.toThrow('too tangled');
});

import { expect, test } from 'vitest';
import { calendar, meeting } from '../../../testing/documents';
import { fetching, NOW } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const MINUTE = 60_000;
const url = feeds.put(
  '/room.ics',
  calendar(
    meeting('Planning', NOW - 30 * MINUTE, 60),
    meeting('Appraisal of Sam', NOW + 30 * MINUTE, 30, 'CLASS:PRIVATE'),
    meeting('Reminder', NOW + 60 * MINUTE, 120, 'TRANSP:TRANSPARENT'),
    meeting('Demo', NOW + 240 * MINUTE, 30),
  ),
);

test('is busy until back-to-back meetings end, then free until the next', async () => {
  expect(await read({ url })).toBe(
    'Boardroom 10:00 Busy until 11:00 Now Planning Next · 10:30 Booked',
  );
  expect(await read({ url }, { at: '2027-01-06T11:00:00Z' })).toContain(
    'Free until 14:00 Next · 14:00 Demo',
  );
  expect(await read({ url }, { at: '2027-01-06T14:30:00Z' })).toContain(
    'Free for the rest of today',
  );
});

test('private and hidden titles never reach the screen’s data', async () => {
  expect(JSON.stringify(await load({ url }))).not.toContain('Sam');
  expect((await load({ url, show_titles: false })).events.map(({ title }) => title)).toEqual([
    null,
    null,
    null,
  ]);
});

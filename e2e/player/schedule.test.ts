import { forecastRoutes, takeoverRoutes } from '@signage/core/schedules/api';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { down } from './network';
import { openSite } from './site';
import { shows, staysOn } from './watch';

const server = await startServer();
afterAll(() => server.close());

function stopServerClockAt(time: string) {
  server.clock.freeze();
  server.clock.set(time);
  return Date.parse(time);
}

test('T3: a rule cuts into a 600 s item on the minute', async () => {
  const stoppedAt = stopServerClockAt('2027-03-01T11:58:20.400Z');
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  await site.assign(await site.playlist([[await site.picture('Long'), { duration_s: 600 }]]));
  await site.rule(await site.poster('Lunch'), '12:00', '14:00');
  await site.reports({ up_to_date: true });
  await shows(page, 'Long');
  // A heartbeat would put its clock back to the server’s, which stands still.
  site.network.become(down);
  await page.clock.runFor(99_500);
  await staysOn(page, 'Long');
  await page.clock.runFor(110);
  await shows(page, 'Lunch');
});

test('O2, T2, T5: offline for 35 days across a clock change, it switches when the preview said', async () => {
  let now = stopServerClockAt('2027-03-01T09:00:00Z');
  const site = await openSite(server, 'America/New_York');
  // Its own clock is in another zone, and 7 minutes slow.
  const page = await site.player({ stoppedAt: now - 420_000, timezoneId: 'Asia/Tokyo' });
  const names = new Map();
  const poster = async (name: string, dates = {}) => {
    const playlist = await site.playlist([[await site.picture(name), dates]]);
    names.set(playlist.id, name);
    return playlist;
  };
  await site.assign(await poster('Usual'));
  await site.rule(await poster('Breakfast'), '06:00', '11:00');
  await site.rule(await poster('Lunch'), '11:00', '14:30', { weekdays: [1, 2, 3, 4, 5] });
  // On 14 March its last half hour is one that the clocks skip.
  await site.rule(await poster('Late'), '22:00', '02:30', { weekdays: [6] });
  await site.rule(
    await poster('Offer', { start_date: '2027-03-20', end_date: '2027-03-22' }),
    '10:00',
    '12:00',
    { priority: 9 },
  );
  await site.reports({ up_to_date: true });
  const span = { from: new Date(now).toISOString(), to: '2027-04-05T09:00:00Z' };
  const { segments } = await site.owner.call(forecastRoutes.preview, {
    body: { screen_id: site.params.id, ...span },
  });
  expect(segments.length).toBeGreaterThan(100);
  expect(segments.map(({ end }) => Date.parse(end))).toContain(Date.parse('2027-03-14T07:00:00Z'));

  site.network.become(down);
  for (const { end, content_id } of segments) {
    await shows(page, names.get(content_id));
    await page.clock.fastForward(Date.parse(end) - 1000 - now);
    await staysOn(page, names.get(content_id));
    await page.clock.fastForward(1001);
    now = Date.parse(end) + 1;
  }

  server.clock.set(now);
  site.network.become(undefined);
  await page.clock.runFor(60_000);
  await site.reports({ status: 'online', last_heartbeat_at: new Date(now).toISOString() });
});

test('O3: a clock that says 2017 follows the server’s, and plays on after a power cut', async () => {
  stopServerClockAt('2027-03-01T12:30:00Z');
  const site = await openSite(server);
  const page = await site.player({ stoppedAt: Date.parse('2017-01-01T03:00:00Z') });
  await site.rule(await site.poster('Lunch'), '12:00', '14:00', { start_date: '2027-03-01' });
  await site.rule(await site.poster('Tea'), '14:00', '17:00', { start_date: '2027-03-01' });
  await site.reports({ up_to_date: true });
  await shows(page, 'Lunch');

  site.network.become(down);
  await page.clock.setSystemTime(Date.parse('2016-06-01T00:00:00Z'));
  await page.goto('about:blank');
  await page.goto(`${site.origin}/player`);
  await shows(page, 'Lunch');
  await page.clock.fastForward(91 * 60_000);
  await shows(page, 'Tea');
});

test('a takeover ends by itself on a screen that has gone offline', async () => {
  const stoppedAt = stopServerClockAt('2027-03-01T12:00:00Z');
  const site = await openSite(server);
  const page = await site.player({ stoppedAt });
  await site.assign(await site.poster('Usual'));
  const { id } = await site.poster('Notice');
  const body = {
    content_type: 'playlist',
    content_id: id,
    all_screens: true,
    duration_minutes: 30,
  };
  await site.owner.call(takeoverRoutes.create, { body });
  await site.reports({ up_to_date: true });
  await shows(page, 'Notice');
  site.network.become(down);
  await page.clock.fastForward(30 * 60_000 - 1000);
  await staysOn(page, 'Notice');
  await page.clock.fastForward(1001);
  await shows(page, 'Usual');
});

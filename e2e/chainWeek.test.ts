// A week at the demo's café chain. CHAIN_SCREENS=1000 runs it at full size.
import { dashboardRoutes } from '@signage/core/dashboard/api';
import { locationRoutes } from '@signage/core/locations/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { addDays } from '@signage/core/schedules/calendar';
import { localDate } from '@signage/core/schedules/wallClock';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { changePlan } from '../server/src/accounts/plan';
import { silenceSince } from '../server/src/demo/sampleHistory';
import { button, openApp, openSection, openTab, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { screenshot } from './support/browser';
import { addChain } from './support/chain';
import { openPlayer, pairCodeOn } from './support/player';
import { startServer } from './support/server';

const SCREENS = Number(process.env.CHAIN_SCREENS ?? 30);

const server = await startServer();
const { owner, login, session, players, stop } = await addChain(server, SCREENS);
afterAll(() => stop().then(() => server.close()));

const open = (path = '', options = {}) => openApp(server.url, session, path, options);
const choose = (app, name) => app.getByRole('radio', { name }).last().tap();
const find = async (route, q) => (await owner.call(route, { query: { q } })).items;
const onlineScreen = async (q) =>
  (await owner.call(screenRoutes.list, { query: { q, status: 'online' } })).items[0]!;

test('a menu change reaches every working food board, and says where it waits', async () => {
  const app = await open('playlists');
  await tap(app, /^Lunch/);
  await tap(app, 'Add');
  await app.getByRole('searchbox').last().fill('loyalty');
  await app.getByRole('checkbox', { name: /Loyalty card/ }).tap();
  await tap(app, 'Add 1 item');
  await tap(app, 'Save');

  const [{ id, screen_count }] = await find(playlistRoutes.list, 'lunch');
  const { by_status } = await owner.call(screenRoutes.counts, { query: { q: 'food' } });
  const dark = by_status.offline + by_status.unpaired;
  await see(app, `On ${screen_count - dark} of ${screen_count} screens`);
  await see(
    app,
    dark === 1 ? 'Waiting for Food board at Sydney Bondi' : `Waiting for ${dark} screens at`,
  );
  const held = players.flatMap(({ manifest, programmes }) => {
    const hash = manifest!.content[id]?.hash;
    return hash ? programmes.get(hash)!.slots.length : [];
  });
  expect(held).toEqual(Array(screen_count - dark).fill(3));
  await audit(app, 'chain-menu');
});

test('a holiday is scheduled everywhere with the date and time pickers, on a 12-hour clock', async () => {
  const app = await open('schedules', { locale: 'en-US' });
  // It opens on a screen, because the location's own calendar would be empty.
  await button(app, /^Offers \(assigned\), /).waitFor();
  await app.getByRole('checkbox', { name: 'Food board', exact: true }).tap();
  await button(app, /^Breakfast, .*6:30\sAM–11:00\sAM/).waitFor();
  await audit(app, 'chain-calendar');

  await tap(app, 'Add rule');
  await tap(app, /^Content: /);
  await app.getByRole('dialog').getByText('Happy hour', { exact: true }).tap();
  await choose(app, /^All$/);

  await tap(app, /^Start time: 12:00\sAM/);
  await screenshot(app, 'chain-time');
  await tap(app, 'Type the time');
  await app.getByRole('dialog').getByRole('textbox').first().fill('2');
  await app.getByRole('dialog').getByText('PM', { exact: true }).tap();
  await tap(app, 'OK');

  const [{ time_zone }] = await find(locationRoutes.list, '');
  const nextMonth = addDays(`${localDate(Date.now(), time_zone).slice(0, 7)}-01`, 31);
  const holiday = `${nextMonth.slice(0, 7)}-25`;
  const [year, month] = holiday.split('-').map(Number);
  await tap(app, /^Start date: /);
  const day = app.getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-25`);
  await tap(app, 'Next');
  await day.tap();
  await tap(app, 'That day only');
  await see(app, /25 \w+( \d+)?, 2:00\sPM to midnight, each screen’s local time$/);
  await audit(app, 'chain-holiday');
  await tap(app, 'Save');

  await see(app, new RegExp(`of ${SCREENS.toLocaleString('en')} screens`));
  expect((await owner.call(ruleRoutes.list)).items[0]).toMatchObject({
    content_name: 'Happy hour',
    target_type: 'organization',
    start_date: holiday,
    end_date: holiday,
    start_time: '14:00',
    end_time: '24:00',
  });
});

test('a site that loses power is one problem, shows among the locations, and clears', async () => {
  const app = await open();
  await see(app, 'Problems');
  const ids = (await find(screenRoutes.list, 'sao paulo pinheiros')).map(({ id }) => id);
  const there = players.filter(({ manifest }) => ids.includes(manifest!.screen_id));
  for (const player of there) player.stop();
  await silenceSince(server.services, ids, 6 * 60_000);
  await button(app, new RegExp(`^São Paulo Pinheiros, Offline.* ${ids.length} screens`)).waitFor();

  await openTab(app, 'More');
  await tap(app, /^Locations/);
  await app.getByRole('searchbox').last().fill('sao');
  await see(app, `${ids.length} screens · ${ids.length} offline`);
  await audit(app, 'chain-outage');

  for (const player of there) {
    player.connect();
    player.keepBeating();
    await player.beat();
  }
  await button(app, /^São Paulo Pinheiros(?!.*offline)/).waitFor();
});

test('a site in the wrong time zone is corrected, after a look at what that changes', async () => {
  const [{ id }] = await find(locationRoutes.list, 'london soho');
  const app = await open(`locations/edit/${id}`);
  await tap(app, 'Time zone: Europe/London');
  await app.getByRole('searchbox').last().fill('madrid');
  await choose(app, /^Europe\/Madrid/);
  await tap(app, 'Save');
  await see(app, /rules keep their times, but by Madrid time, which is 1 h ahead/);
  await audit(app, 'chain-zone');
  await tap(app, 'Change');
  await see(app, 'Saved “London Soho”');
  expect(await find(locationRoutes.list, 'london soho')).toMatchObject([
    { time_zone: 'Europe/Madrid' },
  ]);
});

test('a dead player is replaced from the dashboard, and the new one plays its content', async () => {
  const { problems } = await owner.call(dashboardRoutes.get);
  const dead = problems.items.find((problem) => problem.kind === 'screen')!;
  const [app, tv] = [await open(), await openPlayer(server.url)];
  await tap(app, new RegExp(`^${dead.name}, Offline.*, ${dead.location_name} · `));
  await audit(app, 'chain-dead-player');
  await tap(app, 'Replace the device');
  await app.getByRole('textbox', { name: 'Pairing code' }).first().tap();
  await app.keyboard.insertText(await pairCodeOn(tv));
  await tap(app, 'Pair');

  await tv.locator('img[src^="blob:"]').first().waitFor();
  await see(app, /^Online$/);
  await openSection(app, 'Health');
  await see(app, 'Last 24 hours');
});

test('a screen that shows a layout has it drawn by the real renderer', async () => {
  const { id } = await onlineScreen('till');
  const app = await open(`screens/${id}`);
  await tap(app, 'Assign content');
  await app.getByRole('checkbox', { name: 'Layouts' }).tap();
  await choose(app, /^Welcome/);
  // At some hours a rule would otherwise come first.
  for (const rule of (await owner.call(ruleRoutes.list)).items)
    await owner.call(ruleRoutes.remove, { params: { id: rule.id } });
  await app.frameLocator('iframe').getByText('Welcome in. Take any seat.').first().waitFor();
  await audit(app, 'chain-layout');
});

test('an hour with no signal keeps the lists, and the app then catches up by itself', async () => {
  const app = await open('screens');
  await button(app, /^Coffee board, /).waitFor();
  await app.clock.install();
  await app.context().setOffline(true);
  await see(app, 'Offline. Edits are off until you reconnect.');
  const { id } = await onlineScreen('');
  await owner.call(screenRoutes.update, { params: { id }, body: { name: 'Bar menu' } });
  await app.clock.fastForward('01:00:00');
  await see(app, /^Last updated /);
  expect(await button(app, 'Pair screen').isDisabled()).toBe(true);
  await audit(app, 'chain-offline');

  await app.context().setOffline(false);
  await button(app, /^Bar menu, /).waitFor();
  expect(await text(app, /^Last updated /).count()).toBe(0);
});

test('when the trial ends, screens keep their content, and an edit leads to support', async () => {
  const app = await open();
  await see(app, 'Problems');
  await changePlan(server.services, login.email, { action: 'expire' });
  await see(app, 'Your trial has ended');
  await audit(app, 'chain-expired');
  await players[0]!.sync();
  expect(players[0]!.heartbeat()!.playing_item_id).not.toBeNull();

  await openTab(app, 'Screens');
  await tap(app, 'Pair screen');
  await tap(app, 'Contact support');
  await app.getByRole('heading', { name: 'Contact support', exact: true }).waitFor();
});

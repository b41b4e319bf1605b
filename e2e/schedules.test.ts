import { deviceRoutes } from '@signage/core/device/api';
import { wallTime } from '@signage/core/schedules/wallClock';
import { ruleRoutes, takeoverRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { addLocation, pairScreen } from '../server/testing/players';
import { addContent, addRule, hours, on } from '../server/testing/schedules';
import { button, openApp, openSection, openTab, see, tap } from './support/app';
import { audit } from './support/audit';
import { openPlayer, pairCodeOn } from './support/player';
import { startServer } from './support/server';

// For T2. The location, the phone and the player each get yet another zone.
process.env.TZ = 'America/Sao_Paulo';

const server = await startServer();
afterAll(() => server.close());

async function openShop(time_zone = 'Europe/London') {
  const owner = await server.signUp({ plan: 'active' });
  const location = await addLocation(owner, { name: 'Soho', time_zone });
  const till = await pairScreen(server, owner, { locationId: location.id });
  const [menu, sale] = [await addContent(owner, 'Menu'), await addContent(owner, 'Sale')];
  const open = (path, timezoneId = time_zone) =>
    openApp(server.url, owner.session, path, { timezoneId });
  const rules = async () => (await owner.call(ruleRoutes.list)).items;
  return { owner, location, till, menu, sale, open, rules, here: on('location', location.id) };
}

const choose = (phone, name) => phone.getByRole('radio', { name }).last().tap();
const block = (phone, name, span) => button(phone, new RegExp(`^${name}, .*, ${span}`));

async function pickContent(phone, name) {
  await tap(phone, /^Content: /);
  await phone.getByRole('dialog').getByText(name, { exact: true }).tap();
}

async function pickDayOfFebruary(phone, field, day) {
  await tap(phone, new RegExp(`^${field}: `));
  await phone.getByTestId(`react-native-paper-dates-day-2031-1-${day}`).tap();
}

test('“Weekdays, breakfast, this location” takes at most 7 taps from the calendar', async () => {
  const { open, rules, here, menu } = await openShop();
  const phone = await open('schedules');
  await block(phone, 'Idle', 'All day').waitFor();
  await phone.evaluate(() => {
    window.taps = 0;
    addEventListener('touchend', () => window.taps++, true);
  });

  await tap(phone, 'Add rule');
  await pickContent(phone, 'Menu');
  await choose(phone, 'Weekdays');
  await choose(phone, 'Breakfast');
  await see(phone, /^Weekdays 06:00 to 11:00, from .*, London time$/);
  await tap(phone, 'Save');

  await see(phone, 'Rule saved');
  expect(await phone.evaluate(() => window.taps)).toBe(6);
  expect(await rules()).toMatchObject([
    { ...here, ...menu, ...hours('06:00', '11:00'), weekdays: [1, 2, 3, 4, 5] },
  ]);
});

test('Acceptance 7: priority 7 is shown for the overlap, before and after saving', async () => {
  const { owner, open, rules, here, menu } = await openShop();
  await addRule(owner, { ...here, ...menu, ...hours('09:00', '17:00'), priority: 3 });
  const phone = await open('schedules');
  await tap(phone, 'Add rule');
  await pickContent(phone, 'Sale');
  await choose(phone, 'Lunch');
  await tap(phone, 'Raise the priority');
  await tap(phone, 'Raise the priority');
  await see(phone, 'Hides “Menu”');
  await see(phone, 'Priority 7 beats 3.');
  await audit(phone, 'schedules-conflicts');

  await tap(phone, 'Preview');
  await phone
    .getByRole('img', { name: /^Sale, .*11:00–14:00 · Priority 7 · This rule$/ })
    .waitFor();
  expect(await rules()).toHaveLength(1);
  await tap(phone, 'Close');
  await tap(phone, 'Save');

  await block(phone, 'Sale', '11:00–14:00 · Priority 7').waitFor();
  await block(phone, 'Menu', '09:00–11:00 · Priority 3').waitFor();
  await block(phone, 'Menu', '14:00–17:00 · Priority 3').waitFor();
  await button(phone, 'Hidden: Menu, 11:00–14:00').waitFor();
  await audit(phone, 'schedules-day');
});

test('Acceptance 8: an end date before the start date blocks the rule', async () => {
  const { open, rules } = await openShop();
  const phone = await open('schedules/rule?date=2031-02-14');
  await pickContent(phone, 'Menu');
  await pickDayOfFebruary(phone, 'End date', 10);
  await tap(phone, 'Save');
  await see(phone, 'The end date cannot be before the start date');
  await audit(phone, 'schedules-invalid');
  expect(await rules()).toEqual([]);

  await tap(phone, 'Remove the end date');
  await tap(phone, 'Save');
  await expect.poll(rules).toMatchObject([{ start_date: '2031-02-14', end_date: null }]);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'T1: a phone in %s saves and shows 14 February',
  async (zone) => {
    const { open, rules } = await openShop();
    const phone = await open('schedules/rule?date=2031-02-03', zone);
    await pickContent(phone, 'Menu');
    await pickDayOfFebruary(phone, 'Start date', 14);
    await pickDayOfFebruary(phone, 'End date', 14);
    await button(phone, 'Start date: 14 Feb 2031').waitFor();
    await tap(phone, 'Save');
    await expect.poll(rules).toMatchObject([{ start_date: '2031-02-14', end_date: '2031-02-14' }]);

    const again = await open(`schedules/rule/${(await rules())[0].id}`, zone);
    await see(again, 'Friday 14 February 2031, all day, London time');
  },
);

test('T4: the calendar plays priority 3 under an empty priority 7, and warns', async () => {
  const { owner, open, here, menu } = await openShop();
  await addRule(owner, { ...here, ...menu, priority: 3 });
  const empty = await addContent(owner, 'Soon', { empty: true });
  await addRule(owner, { ...here, ...empty, ...hours('11:00', '14:00'), priority: 7 });
  const phone = await open('schedules');
  await block(phone, 'Menu', 'All day · Priority 3').waitFor();
  await see(phone, '“Soon” has nothing to play, so its rule is passed over.');
  await tap(phone, 'Empty: Soon, 11:00–14:00');
  await see(phone, 'Its content has nothing to play on those dates.');
});

test('a tap in a gap starts a rule there, and leaving it asks first', async () => {
  const { owner, open, here, menu } = await openShop();
  await addRule(owner, { ...here, ...menu, ...hours('06:00', '09:30') });
  await addRule(owner, { ...here, ...menu, ...hours('12:00', '14:00') });
  const phone = await open('schedules');
  await block(phone, 'Idle', '14:00–24:00').tap({ position: { x: 60, y: 2.5 * 44 } });
  await see(phone, /^\w+days 16:00 to 17:00, from/);
  await tap(phone, 'Back');

  await block(phone, 'Idle', '09:30–12:00').tap();
  await see(phone, /^\w+days 09:30 to 12:00, from/);
  await choose(phone, 'Late night');
  await see(phone, /22:00 to 02:00 the next day/);
  await tap(phone, 'Back');
  await see(phone, 'Discard your changes?');
});

test('a rule is found, duplicated, paused and deleted from the list', async () => {
  const { owner, open, rules, here, menu, sale } = await openShop();
  await addRule(owner, { ...here, ...menu, end_date: '2020-12-31' });
  await addRule(owner, { ...here, ...sale, ...hours('11:00', '14:00') });
  const phone = await open('schedules');
  await openSection(phone, 'Rules');
  await phone.getByRole('checkbox', { name: 'Ended 1' }).waitFor();
  await phone.getByRole('searchbox').last().fill('sale');
  await phone.getByRole('checkbox', { name: 'Ended 0' }).waitFor();

  await tap(phone, 'Actions for Sale');
  await tap(phone, 'Duplicate');
  await choose(phone, 'Dinner');
  await tap(phone, 'Save');
  await see(phone, /17:00 to 22:00, from 1 January 2020$/);
  expect(await rules()).toMatchObject([
    { ...sale, start_time: '17:00' },
    { start_time: '11:00' },
    menu,
  ]);

  await phone.getByRole('searchbox').last().fill('menu');
  await tap(phone, 'Actions for Menu');
  await tap(phone, 'Pause');
  await see(phone, 'Rule paused');
  expect((await rules()).map((rule) => rule.paused)).toEqual([false, false, true]);
  await tap(phone, 'Actions for Menu');
  await tap(phone, 'Delete');
  await see(phone, 'Delete this rule?');
  await tap(phone, 'Delete');
  await expect.poll(rules).toMatchObject([sale, sale]);
});

test('a viewer reads the calendar and a rule, with no edit controls', async () => {
  const { owner, here, menu } = await openShop();
  await addRule(owner, { ...here, ...menu, ...hours('09:00', '17:00') });
  const phone = await openApp(
    server.url,
    (await server.addMember(owner, 'viewer')).session,
    'schedules',
  );
  await block(phone, 'Menu', '09:00–17:00').waitFor();
  expect(await phone.getByRole('button', { name: /Add rule|Show now|^Idle/ }).count()).toBe(0);
  await block(phone, 'Menu', '09:00–17:00').tap();
  await see(phone, 'No conflicts');
  expect(await button(phone, 'Save').count()).toBe(0);
  expect(await button(phone, 'Content: Menu').isDisabled()).toBe(true);
});

test('Screen detail says why this plays, and shows any other time', async () => {
  const { owner, open, till, here, menu, sale } = await openShop();
  await addRule(owner, { ...here, ...menu, priority: 3 });
  await addRule(owner, { ...sale, start_date: '2031-02-14', ...hours('09:00', '17:00') });
  const phone = await open(`screens/${till.screenId}`);
  await see(phone, '“Menu” plays because of a priority 3 rule for Soho');
  await see(phone, 'Next: “Sale” at 09:00 on Friday 14 February 2031.');
  await tap(phone, 'Another time');
  await tap(phone, 'Skip to the next change');
  await see(phone, /“Sale” plays because its priority 5 rule for all screens .* outranks 1 other/);
  await phone.frameLocator('iframe').locator('img').first().waitFor();
  await audit(phone, 'schedules-forecast');
});

test('Show now counts confirmations, and is stopped from the Dashboard', async () => {
  const { owner, open, till, location } = await openShop();
  await pairScreen(server, owner, { name: 'Window', locationId: location.id });
  const phone = await open('show-now');
  await pickContent(phone, 'Sale');
  await choose(phone, 'Locations');
  await phone.getByRole('dialog').getByText('Soho').tap();
  await tap(phone, 'Done');
  await choose(phone, 'Until stopped');
  await audit(phone, 'schedules-show-now');
  await tap(phone, 'Show now');
  await see(phone, 'Showing “Sale”');

  await openTab(phone, 'Dashboard');
  await see(phone, 'Until stopped · on 0 of 2 screens');
  await till.beat({ manifest_version: (await till.call(deviceRoutes.manifest)).version });
  await see(phone, 'Until stopped · on 1 of 2 screens');
  await audit(phone, 'schedules-banner');
  await tap(phone, 'Stop showing Sale');
  await expect.poll(async () => (await owner.call(takeoverRoutes.list)).items).toEqual([]);
});

test('T2: with server, phone, player and location in four zones, only the location’s counts', async () => {
  const { owner, open, location, here, menu, sale } = await openShop('Asia/Kathmandu');
  const tv = await openPlayer(server.url, { timezoneId: 'Pacific/Auckland' });
  const { id } = await owner.call(screenRoutes.create, {
    body: { pair_code: await pairCodeOn(tv), name: 'Window', location_id: location.id },
  });
  // Three hours around the present there, which miss the present in the other three zones.
  const [from, to] = [-1, 2].map(
    (hours) => wallTime(Date.now() + hours * 3600_000, 'Asia/Kathmandu').time,
  );
  await addRule(owner, { ...here, ...menu, priority: 1 });
  await addRule(owner, { ...here, ...sale, ...hours(from, to) });

  const phone = await open(`screens/${id}`, 'America/Los_Angeles');
  await see(phone, '“Sale” plays because');
  await see(phone, new RegExp(`Next: “Menu” at ${to}.* \\(Kathmandu time\\)`));
  const reported = async () =>
    (await owner.call(screenRoutes.get, { params: { id } })).playing?.content_name;
  await expect.poll(reported, { timeout: 90_000 }).toBe('Sale');
});

test('assigning under a rule says when it shows, and a move says what changes', async () => {
  const { owner, open, till, here, menu } = await openShop();
  await addLocation(owner, { name: 'Shibuya', time_zone: 'Asia/Tokyo' });
  await addRule(owner, { ...here, ...menu, end_date: '2031-02-13' });
  const phone = await open(`screens/${till.screenId}`);
  await tap(phone, 'Assign content');
  await phone.getByRole('dialog').getByText('Sale', { exact: true }).tap();
  await see(phone, '“Menu” is on now. This will show at 00:00 on Friday 14 February 2031.');

  await openSection(phone, 'Manage');
  await tap(phone, /^Move to a location/);
  await phone.getByRole('dialog').getByText('Shibuya').tap();
  await see(phone, 'Till switches at once from “Menu” to “Sale”.');
  await see(phone, 'Stops: “Menu” (Every day, all day)');
  await audit(phone, 'schedules-move');
  await tap(phone, 'Move');
  const screen = () => owner.call(screenRoutes.get, { params: { id: till.screenId } });
  await expect.poll(screen).toMatchObject({ location_name: 'Shibuya' });
});

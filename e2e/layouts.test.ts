import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { appRoutes } from '@signage/core/apps/api';
import { layoutRoutes as routes, SUGGESTIONS_UNAVAILABLE } from '@signage/core/layouts/api';
import type { Page } from 'playwright-core';
import { afterAll, describe, expect, test } from 'vitest';
import { solidImage, uploadAsset } from '../server/testing/media';
import { button, fill, openApp, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { addRealScreen } from './support/fleet';
import { startServer } from './support/server';

// The operator's language model: it refuses, or never answers.
let modelHangs = false;
const model = createServer((_, response) => modelHangs || response.writeHead(503).end());
await once(model.listen(0, '127.0.0.1'), 'listening');
const [server, withModel] = await Promise.all([
  startServer(),
  startServer({ env: { AI_URL: `http://127.0.0.1:${(model.address() as AddressInfo).port}` } }),
]);
afterAll(async () => {
  model.close().closeAllConnections();
  await Promise.all([server.close(), withModel.close()]);
});

const HELLO = { type: 'text', text: 'Hello', x: 100, y: 100, w: 800, h: 300 } as const;
const LOBBY = { name: 'Lobby', width: 1920, height: 1080, zones: [HELLO] };

const savedBy = async (owner) => (await owner.call(routes.list)).items;
const choose = (phone: Page, name: string) =>
  phone.getByRole('radio', { name, exact: true }).first().tap();
const valueOf = (phone: Page, name: string) =>
  phone.getByRole('textbox', { name, exact: true }).inputValue();

/** A quick flick of one finger, between two points of a landscape canvas. */
async function drag(phone: Page, from: number[], to: number[]) {
  const canvas = phone.getByRole('img', { name: 'Canvas' });
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  const { x, y, width } = (await canvas.boundingBox())!;
  const at = (share: number) => {
    const [across, down] = from.map((start, axis) => start + share * (to[axis] - start));
    return [{ x: x + (across * width) / 1920, y: y + (down * width) / 1920 }];
  };
  const input = await phone.context().newCDPSession(phone);
  const start = Date.now() / 1000;
  const send = (type, touchPoints, share: number) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + share * 0.04 });
  await send('touchStart', at(0), 0);
  for (const share of [0.25, 0.5, 0.75, 1]) await send('touchMove', at(share), share);
  await send('touchEnd', [], 1);
}

async function saveAs(phone: Page, name: string) {
  await fill(phone, 'Name', name);
  await tap(phone, 'Save');
  await see(phone, 'Layout saved');
}

async function suggest(phone: Page, prompt: string) {
  await tap(phone, 'AI suggest');
  await fill(phone, 'What is it for?', prompt);
  await tap(phone, 'Suggest layouts');
}

test('a layout designed by touch plays on the real player', async () => {
  const owner = await server.signUp();
  await uploadAsset(owner, await solidImage('tan', 'Croissant.png', 640, 360));
  await owner.call(appRoutes.create, {
    body: { app_key: 'clock', name: 'Shop clock', config: {} },
  });
  const phone = await openApp(server.url, owner.session, 'layouts');
  await tap(phone, 'New layout');

  await tap(phone, 'Add media');
  await tap(phone, /Croissant/);
  await drag(phone, [960, 540], [440, 250]);
  await expect.poll(() => valueOf(phone, 'Left')).toBe('0');
  await drag(phone, [860, 484], [945, 1070]);
  await expect.poll(() => valueOf(phone, 'Width')).toBe('960');

  await tap(phone, 'Add app');
  await tap(phone, 'Shop clock');
  await fill(phone, 'Left', '5000');
  await see(phone, '0 to 1060');
  await fill(phone, 'Top', '596');

  await tap(phone, 'Add text');
  await fill(phone, 'Text', 'Fresh at 7');
  await choose(phone, 'Yellow');
  await drag(phone, [960, 540], [1425, 200]);
  await expect.poll(() => valueOf(phone, 'Left')).toBe('960');
  await tap(phone, 'Send backward');
  await audit(phone, 'layouts-text');
  await tap(phone, 'Remove zone');
  await tap(phone, 'Undo');

  await tap(phone, 'Preview');
  await phone.frameLocator('iframe').getByText('Fresh at 7').waitFor();
  await audit(phone, 'layouts-preview');
  await tap(phone, 'Close');
  await tap(phone, 'Save');
  await saveAs(phone, 'Bakery window');

  const [layout] = await savedBy(owner);
  expect(layout.zones).toMatchObject([
    { type: 'media', x: 0, y: 0, w: 960, h: 1080 },
    { type: 'text', x: 960, text: 'Fresh at 7', color: '#f6c445' },
    { type: 'app', x: 1060, y: 596 },
  ]);
  const { player } = await addRealScreen(server, owner, 'Window');
  await tap(phone, 'Put on screens');
  await phone.getByRole('checkbox', { name: /^Window/ }).tap();
  await tap(phone, 'Put on 1 screen');
  await see(phone, 'On 1 of 1 screen');
  await audit(phone, 'layouts-assigned');
  const shown = player.locator('[data-role=shown]');
  await shown.getByText('Fresh at 7').waitFor();
  const picture = await shown.locator('.zone').first().boundingBox();
  expect(picture).toEqual({ x: 0, y: 0, width: 480, height: 540 });

  await tap(phone, 'Back');
  await see(phone, 'Landscape · 3 zones');
  await audit(phone, 'layouts-list');
});

test('a tap straight after a flick is not lost', async () => {
  const owner = await server.signUp();
  const { id } = await owner.call(routes.create, { body: LOBBY });
  const phone = await openApp(server.url, owner.session, `layouts/design/${id}`);
  const { x, y } = (await button(phone, 'Add text').boundingBox())!;
  await drag(phone, [200, 150], [1100, 800]);
  await phone.touchscreen.tap(x + 20, y + 20);
  await expect.poll(() => valueOf(phone, 'Text')).toBe('Your text');
});

test('a suggested draft is edited and saved, and an app that is missing is named', async () => {
  const owner = await server.signUp();
  const croissant = await uploadAsset(owner, await solidImage('tan', 'Croissant.png', 640, 360));
  const phone = await openApp(server.url, owner.session, 'layouts/design', { colorScheme: 'dark' });
  await choose(phone, 'Portrait 1080×1920');
  await suggest(phone, '"Fresh croissants" with the weather');
  await see(phone, 'Left out: Weather. That app is not set up yet.');
  await choose(phone, 'Draft 3');
  await audit(phone, 'layouts-suggestions');

  await tap(phone, 'Done');
  await tap(phone, /^Fresh croissants/);
  await fill(phone, 'Text', 'Warm croissants');
  await tap(phone, 'Save');
  await saveAs(phone, 'Door');
  const [{ height, zones }] = await savedBy(owner);
  expect(height).toBe(1920);
  expect(zones.flatMap((zone) => zone.ref_id ?? (zone.text || []))).toEqual([
    croissant.id,
    'Warm croissants',
  ]);
});

describe('Acceptance 10: suggestions fail within 30 s and the canvas still works', () => {
  async function openLobby() {
    const owner = await withModel.signUp();
    const { id } = await owner.call(routes.create, { body: LOBBY });
    return { owner, phone: await openApp(withModel.url, owner.session, `layouts/design/${id}`) };
  }
  async function moveHello(phone: Page) {
    await drag(phone, [500, 250], [950, 530]);
    await expect.poll(() => valueOf(phone, 'Left')).toBe('560');
  }
  async function expectSaved(phone: Page, owner) {
    await tap(phone, 'Save');
    await expect
      .poll(async () => (await savedBy(owner))[0].zones)
      .toMatchObject([{ x: 560, y: 390 }]);
  }

  test('when the model’s server refuses', async () => {
    const { owner, phone } = await openLobby();
    await suggest(phone, 'Summer sale');
    await see(phone, SUGGESTIONS_UNAVAILABLE);
    await audit(phone, 'layouts-unavailable');
    await moveHello(phone);
    await expectSaved(phone, owner);
  });

  test('when it hangs', async () => {
    modelHangs = true;
    const { owner, phone } = await openLobby();
    await button(phone, 'AI suggest').waitFor();
    await phone.clock.install();
    const asked = once(model, 'request');
    await suggest(phone, 'Summer sale');
    await asked;
    await moveHello(phone);
    await see(phone, 'Designing three drafts…');

    // The server has not given up, so this is the app's own deadline.
    const abandoned = phone.waitForEvent('requestfailed', (sent) => /suggest$/.test(sent.url()));
    await phone.clock.fastForward(30_000);
    await abandoned;
    await see(phone, SUGGESTIONS_UNAVAILABLE);
    await expectSaved(phone, owner);
  });
});

test('a save over someone else’s keeps the draft, which can be copied, renamed and deleted', async () => {
  const owner = await server.signUp();
  const { id } = await owner.call(routes.create, { body: LOBBY });
  const phone = await openApp(server.url, owner.session, `layouts/design/${id}`);
  await choose(phone, 'Green');
  await audit(phone, 'layouts-canvas');
  await owner.call(routes.update, { params: { id }, body: { background: '#112233' } });
  await tap(phone, 'Save');
  await see(phone, 'Keeps both versions');
  await audit(phone, 'layouts-stale');
  await tap(phone, /^Save as a copy/);
  await saveAs(phone, 'Lobby in green');
  expect((await savedBy(owner)).map(({ background }) => background)).toEqual([
    '#112233',
    '#1e6b45',
  ]);

  await tap(phone, 'More actions');
  await tap(phone, 'Rename');
  await fill(phone, 'Name', 'Spare');
  await tap(phone, 'Rename');
  await see(phone, 'Unsaved changes');
  await tap(phone, 'Save');
  await expect.poll(() => savedBy(owner)).toMatchObject([{ name: 'Lobby' }, { name: 'Spare' }]);

  await tap(phone, 'More actions');
  await tap(phone, 'Schedule');
  await tap(phone, 'Add rule');
  await button(phone, /: Spare/).waitFor();
  await tap(phone, 'Back');
  await tap(phone, 'Back');

  await tap(phone, 'More actions');
  await tap(phone, 'Delete');
  await see(phone, 'Delete “Spare”?');
  await tap(phone, 'Delete');
  await see(phone, /^Deleted/);
  expect(await savedBy(owner)).toMatchObject([{ name: 'Lobby' }]);
});

test('a viewer sees the preview and no edit control', async () => {
  const owner = await server.signUp();
  await owner.call(routes.create, { body: LOBBY });
  const viewer = await server.addMember(owner, 'viewer');
  const phone = await openApp(server.url, viewer.session, 'layouts');
  await see(phone, 'Lobby');
  expect(await text(phone, 'New layout').count()).toBe(0);
  await tap(phone, /^Lobby/);
  await phone.frameLocator('iframe').getByText('Hello').waitFor();
  await audit(phone, 'layouts-viewer');
  const controls = phone.getByRole('main').last().getByRole('button');
  expect(await controls.evaluateAll((all) => all.map((each) => each.ariaLabel))).toEqual(['Back']);
});

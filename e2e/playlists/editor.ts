// Playlists to edit, and a finger or a mouse to drag their rows with.
import { playlistRoutes } from '@signage/core/playlists/api';
import type { Page } from 'playwright-core';
import { solidImage, uploadAsset } from '../../server/testing/media';
import type { Account } from '../support/server';

const COLOURS = ['tomato', 'seagreen', 'steelblue', 'goldenrod', 'orchid'];

export async function addImages(owner: Account, names: string[]) {
  const assets = [];
  for (const [index, name] of names.entries())
    assets.push(await uploadAsset(owner, await solidImage(COLOURS[index % 5], `${name}.png`)));
  return assets;
}

export function addPlaylist(owner: Account, name: string, assets, durationOf = (_) => 10) {
  const items = assets.map(({ id }, index) => ({
    item_type: 'asset',
    item_id: id,
    duration_s: durationOf(index),
  }));
  return owner.call(playlistRoutes.create, { body: { name, items } });
}

export const fetchPlaylist = (owner: Account, { id }) =>
  owner.call(playlistRoutes.get, { params: { id } });

export const rowsOf = (app: Page) => app.getByTestId('playlist-item').filter({ visible: true });

/** The first letter of each row's name. */
export async function lettersOn(app: Page) {
  const texts = await rowsOf(app).allInnerTexts();
  return texts.map((text) => /(\w)\.png/.exec(text)?.[1]).join('');
}

export type Pointer = {
  down(x: number, y: number): Promise<unknown>;
  move(x: number, y: number): Promise<unknown>;
  up(): Promise<unknown>;
};

/** Touches as the browser gets them from a screen, so that it may also take them for scrolling. */
export async function finger(app: Page): Promise<Pointer> {
  const cdp = await app.context().newCDPSession(app);
  const send = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (x, y) => send('touchStart', { x, y }),
    move: (x, y) => send('touchMove', { x, y }),
    up: () => send('touchEnd'),
  };
}

export function mouse({ mouse }: Page): Pointer {
  return {
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  };
}

export const gripAt = (app: Page, position: number) =>
  app.locator(`[role=slider][aria-valuenow="${position}"]`);

export const frame = (app: Page) =>
  app.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));

/** Picks a row up. While it is held, the other rows take no taps. */
export async function lift(app: Page, pointer: Pointer, position: number) {
  const box = await gripAt(app, position).boundingBox();
  const x = box.x + box.width / 2;
  let y = box.y + box.height / 2;
  const held = (wanted) =>
    app.waitForFunction((wanted) => {
      const cell = document.querySelector('[data-testid=playlist-item]').parentElement;
      return (getComputedStyle(cell).pointerEvents === 'none') === wanted;
    }, wanted);
  await pointer.down(x, y);
  await held(true);
  async function moveTo(to: number) {
    const from = y;
    for (let step = 1; step <= 8; step++) {
      y = from + ((to - from) * step) / 8;
      await pointer.move(x, y);
      await frame(app);
    }
  }
  return {
    moveTo,
    // A drag begins only after 15 px, which the row stays behind the pointer.
    moveBy: (rows: number) => moveTo(y + rows * (box.height + 1) + Math.sign(rows) * 15),
    drop: () => pointer.up().then(() => held(false)),
  };
}

export async function drag(app: Page, pointer: Pointer, from: number, to: number) {
  const row = await lift(app, pointer, from);
  await row.moveBy(to - from);
  await row.drop();
}

// Reading what a player shows and holds.
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';

export const SHOWN = '[data-role=shown]';

/** The name of the file on show, or else the words; null while the page is starting. */
export function showing(page: Page) {
  return page
    .evaluate((selector) => {
      const layer = document.querySelector(selector);
      if (!layer || layer.querySelector('[data-idle]')) return layer && 'idle';
      const media = layer.querySelector(':scope > img, :scope > video');
      return media?.getAttribute('alt') ?? media?.getAttribute('aria-label') ?? layer.textContent;
    }, SHOWN)
    .catch(() => null);
}

export const shows = (page: Page, name: string) =>
  expect.poll(() => showing(page), { interval: 25 }).toBe(name);

/** Whether nothing is being loaded to take the place of what is on show. */
export async function staysOn(page: Page, name: string) {
  expect([await page.locator('[data-role=next]').count(), await showing(page)]).toEqual([0, name]);
}

const COLOURS = { black: [0, 0, 0], red: [255, 0, 0], green: [0, 128, 0], blue: [0, 0, 255] };

/** The colours on the screen at these points, each given as shares of its width and height. */
export async function coloursAt(page: Page, ...points: [number, number][]) {
  const { data, info } = await sharp(await page.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const at =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const near = ([, rgb]) =>
      rgb.every((value, channel) => Math.abs(data[at + channel]! - value) < 70);
    return Object.entries(COLOURS).find(near)?.[0] ?? 'other';
  });
}

/** Every key of one of the player's stores. */
export function storedKeys(page: Page, store: string) {
  return page.evaluate(async (name) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('signage-player'));
    const keys = await done(db.transaction(name).objectStore(name).getAllKeys());
    db.close();
    return keys;
  }, store);
}

/** Polls, moving the player's clock on by `step` before each try. */
export const inTime = (page: Page, read: () => unknown, step = 5_000) =>
  expect.poll(async () => (await page.clock.fastForward(step), read()));

/// <reference lib="dom" />
// A finger or a mouse to drag a playlist's rows with. The benchmark uses it too.
import type { Locator, Page } from 'playwright-core';

export type Pointer = {
  down(x: number, y: number): Promise<unknown>;
  move(x: number, y: number): Promise<unknown>;
  up(): Promise<unknown>;
};

/** Touches as the browser gets them from a screen, so that it may also take them for scrolling. */
export async function finger(app: Page) {
  const cdp = await app.context().newCDPSession(app);
  const send = (
    type: `touch${'Start' | 'Move' | 'End' | 'Cancel'}`,
    ...touchPoints: { x: number; y: number }[]
  ) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (x: number, y: number) => send('touchStart', { x, y }),
    move: (x: number, y: number) => send('touchMove', { x, y }),
    up: () => send('touchEnd'),
    cancel: () => send('touchCancel'),
  };
}

export function mouse({ mouse }: Page): Pointer {
  return {
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  };
}

export const gripAt = (app: Page, position: number): Locator =>
  app.locator(`[role=slider][aria-valuenow="${position}"]`);

export const listOf = (app: Page): Locator => app.getByTestId('playlist-items');

export const frame = (app: Page) =>
  app.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));

export const untilHeld = (app: Page, wanted: boolean) =>
  app.waitForFunction(
    (held) => Boolean(document.querySelector('[data-testid=held-grip]')) === held,
    wanted,
  );

export async function lift(app: Page, pointer: Pointer, position: number) {
  const box = await gripAt(app, position).boundingBox();
  if (!box) throw new Error(`Row ${position} is not on show`);
  const x = box.x + box.width / 2;
  let y = box.y + box.height / 2;
  await pointer.down(x, y);
  await untilHeld(app, true);
  async function moveTo(to: number, steps = 8) {
    const from = y;
    for (let step = 1; step <= steps; step++) {
      y = from + ((to - from) * step) / steps;
      await pointer.move(x, y);
      await frame(app);
    }
  }
  return {
    moveTo,
    moveBy: (rows: number) => moveTo(y + rows * (box.height + 1)),
    drop: () => pointer.up().then(() => untilHeld(app, false)),
  };
}

export async function drag(app: Page, pointer: Pointer, from: number, to: number) {
  const row = await lift(app, pointer, from);
  await row.moveBy(to - from);
  await row.drop();
}

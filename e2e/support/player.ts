// The real player in a window the shape of a TV.
import type { BrowserContextOptions, Page } from 'playwright-core';
import { openWindow } from './browser';

export async function openPlayer(
  origin: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const page = await openWindow({ viewport: { width: 960, height: 540 }, ...options });
  await page.goto(`${origin}/player`);
  return page;
}

/** Waits for the code that an unpaired player shows. */
export function pairCodeOn(player: Page): Promise<string> {
  return player.getByText(/^[A-HJ-NP-Z2-9]{6}$/).innerText();
}

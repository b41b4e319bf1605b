// A walk through many views in a cramped window, which gathers every fault before it fails.
import { join } from 'node:path';
import type { Session } from '@signage/core/accounts/api';
import type { Locator } from 'playwright-core';
import { faultsOf } from './audit';
import { brokenText } from './brokenText';
import { openWindow } from './browser';
import { phoneOptions } from './chromium';

const SCREENSHOTS = join(import.meta.dirname, '../screenshots/views');

export const LOOKS = [
  { look: 'small', width: 320, height: 568, fontSize: 16, colorScheme: 'dark' },
  { look: 'large-text', width: 390, height: 844, fontSize: 32, colorScheme: 'light' },
] as const;

export const fontSizeOf = (text: Locator) =>
  text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

export async function startTour(
  origin: string,
  session: Session | null,
  { look, width, height, fontSize, colorScheme }: (typeof LOOKS)[number],
) {
  const page = await openWindow({
    ...phoneOptions(origin, session),
    viewport: { width, height },
    locale: 'en-US',
    colorScheme,
  });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
  const found: string[] = [];

  /** As the browser's Forward does, which saves loading the app again. */
  async function visit(path: string) {
    const before = await page.getByRole('main').last().elementHandle();
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
    await page.waitForFunction((old) => !old!.isConnected || old!.closest('[inert]'), before);
  }

  async function check(view: string) {
    // The spinner at the end of a long list stays until it is scrolled to.
    await page.waitForFunction(() =>
      [...document.querySelectorAll('[aria-label="Loading"]:not([inert] *)')].every(
        (spinner) => spinner.getBoundingClientRect().top > innerHeight,
      ),
    );
    // An entrance may still be under way, so only a fault that lasts counts.
    const deadline = Date.now() + 10_000;
    let faults: string[];
    do faults = [...(await faultsOf(page)), ...(await brokenText(page))];
    while (faults.length > 0 && Date.now() < deadline);
    const name = `${look}-${view.replace(/\W+/g, '-')}`;
    await page.screenshot({ path: join(SCREENSHOTS, `${name}.png`) });
    found.push(...faults.map((fault) => `${name}: ${fault}`));
  }

  return { page, visit, check, found };
}

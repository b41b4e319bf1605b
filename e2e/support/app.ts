// The app's web build as a phone has it: 390×844, with touch.
import type { Session } from '@signage/core/accounts/api';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { openWindow } from './browser';
import { phoneOptions } from './chromium';

/** Opens `/app/<path>`, signed in if given a session. */
export async function openApp(
  origin: string,
  session: Session | null,
  path = '',
  options: BrowserContextOptions = {},
): Promise<Page> {
  // Playwright does not see what a service worker fetches.
  const page = await openWindow({
    ...phoneOptions(origin, session),
    serviceWorkers: 'block',
    ...options,
  });
  await page.goto(`${origin}/app/${path}`);
  return page;
}

/** Text on show. Views that are covered stay in the page, so a plain `getByText` finds them too. */
export function text(page: Page, wanted: string | RegExp) {
  return page
    .getByText(wanted)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();
}

export function see(page: Page, wanted: string | RegExp) {
  return text(page, wanted).waitFor();
}

/** A button of the topmost sheet or dialog if one is open, else of the view. Names match exactly. */
export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function tap(page: Page, name: string | RegExp) {
  return button(page, name).tap();
}

export function fill(page: Page, label: string, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(value);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('tab', { name }).tap();
}

/** One of the tabs within a view, such as Health. */
export function openSection(page: Page, name: string) {
  return page.getByRole('main').getByRole('tab', { name }).last().tap();
}

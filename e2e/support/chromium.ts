// How Chromium is found and started, for tests and for the benchmark.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Session } from '@signage/core/accounts/api';
import type { BrowserContextOptions } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** A name for this machine that, unlike `localhost`, is not a secure context: as on a shop's LAN. */
export const LAN_HOST = 'signage.test';

/** Undefined leaves it to Playwright's own download. */
export function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  );
}

export const LAUNCH_OPTIONS = {
  executablePath: chromiumPath(),
  // The whole browser, as a system's package is, rather than Playwright's headless shell.
  channel: 'chromium',
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
  ],
};

/** A window of 390×844 with touch, signed in if given a session. */
export function phoneOptions(origin: string, session: Session | null): BrowserContextOptions {
  const localStorage = [
    { name: 'session', value: JSON.stringify({ state: { session }, version: 0 }) },
  ];
  return {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  };
}

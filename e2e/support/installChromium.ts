// Run before the browser tests: downloads Playwright's Chromium if the machine has none.
import { spawnSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { LAUNCH_OPTIONS } from './chromium';

const failureToStart = () =>
  chromium.launch(LAUNCH_OPTIONS).then(
    (browser) => browser.close(),
    (error: Error) => error.message,
  );
const playwright = (command: string) =>
  spawnSync(`npx playwright-core ${command}`, { shell: true, stdio: 'inherit' }).status === 0;

let failure = await failureToStart();
if (failure && !LAUNCH_OPTIONS.executablePath && playwright('install --no-shell chromium')) {
  // A bare Linux lacks the libraries that it loads, and only root can add them.
  if ((await failureToStart()) && process.getuid?.() === 0) playwright('install-deps chromium');
  failure = await failureToStart();
}
if (failure) {
  console.error(`${failure}\n\nThe browser tests did not run, since Chromium does not start.`);
  console.error("Install your system's chromium package, or set CHROMIUM_PATH.");
  process.exit(1);
}

// `npm test`: every suite that needs no outside service.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { build } from './lib/prepare.js';
import { EXPO_ENV, run } from './lib/run.js';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {Promise<string>} */
async function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => BROWSERS.map((name) => join(folder, name)))
    .find(existsSync);
  if (onPath) return onPath;
  await run('npx playwright-core install chromium');
  const { chromium } = await import('playwright-core');
  return chromium.executablePath();
}

await build();
const env = { ...EXPO_ENV, CHROMIUM_PATH: process.env.CHROMIUM_PATH ?? (await findChromium()) };
await run('npx vitest run --project "!e2e"', { env });
await run('npm run -s -w app test', { env });
await run('npx vitest run --project e2e', { env });

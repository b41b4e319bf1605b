// Run before the browser tests: downloads Playwright's Chromium if the machine has none.
import { execSync } from 'node:child_process';
import { LAUNCH_OPTIONS } from './chromium';

if (!LAUNCH_OPTIONS.executablePath)
  execSync('npx playwright-core install chromium', { stdio: 'inherit' });

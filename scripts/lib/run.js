// These scripts run before anything is installed, so they are plain JavaScript on Node alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs one of our own command lines in the checkout, and ends this process if it fails.
 * @param {string} command
 * @param {{ env?: Record<string, string>, quiet?: boolean }} [options] `quiet` keeps stdout free.
 * @returns {Promise<void>}
 */
export async function run(command, { env, quiet } = {}) {
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    env: { ...process.env, ...env },
    stdio: ['inherit', quiet ? 2 : 'inherit', 'inherit'],
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(code ?? 1);
  }
}

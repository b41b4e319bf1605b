// These scripts run before anything is installed, so they are plain JavaScript on Node alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs one of our own command lines in the checkout, and ends this process if it fails.
 * @param {string} command
 * @param {{ env?: Record<string, string>, quiet?: boolean, keys?: boolean }} [options]
 * `quiet` keeps stdout free; `keys` gives it the keyboard.
 * @returns {Promise<void>}
 */
export async function run(command, { env, quiet, keys } = {}) {
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    env: { ...process.env, ...env },
    stdio: [keys ? 'inherit' : 'ignore', quiet ? 2 : 'inherit', 'inherit'],
  });
  // Of several that run side by side, none outlives the one that failed.
  const stop = () => child.kill();
  process.on('exit', stop);
  const [code] = await once(child, 'exit');
  process.off('exit', stop);
  if (code !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(code ?? 1);
  }
}

// Runs the outside services that some suites need, on loopback and in a folder of their own.
import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';

export const freePort = (): Promise<number> => getPort({ host: '127.0.0.1' });

/** Starts a program and resolves once `probe` stops throwing. */
export async function startProcess(
  command: string,
  args: string[],
  probe: () => Promise<unknown>,
  options: SpawnOptions = {},
): Promise<ChildProcess> {
  const child = spawn(command, args, { stdio: ['ignore', 'ignore', 'pipe'], ...options });
  let log = '';
  child.stderr?.on('data', (chunk) => (log = (log + chunk).slice(-4000)));
  await once(child, 'spawn');
  const deadline = Date.now() + 120_000;
  for (;;) {
    try {
      await probe();
      return child;
    } catch (cause) {
      if (child.exitCode !== null || Date.now() > deadline) {
        child.kill('SIGKILL');
        throw new Error(`${command} did not start:\n${log}`, { cause });
      }
      await sleep(100);
    }
  }
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

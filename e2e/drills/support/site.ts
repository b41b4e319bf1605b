// What the drills start, on loopback and in a temporary folder, and stop when their file ends.
import { once } from 'node:events';
import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { afterAll } from 'vitest';
import { startServerProcess } from '../../../bench/src/serverProcess';

const cleanUps: (() => unknown)[] = [];
export const atEnd = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

export const folder = mkdtempSync(join(tmpdir(), 'signage-drill-'));
atEnd(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));

const CLOCK_FILE = join(folder, 'clock');
let aheadMs = 0;

/** Moves every server's clock, so that five silent minutes need not be waited for. */
export function advanceClock(ms: number): void {
  aheadMs += ms;
  writeFileSync(`${CLOCK_FILE}.new`, String(aheadMs));
  renameSync(`${CLOCK_FILE}.new`, CLOCK_FILE);
}
advanceClock(0);

export async function startNode(settings: Record<string, string>) {
  const LOG_LEVEL = process.env.LOG_LEVEL ?? 'silent';
  const node = await startServerProcess(
    { CLOCK_FILE, LOG_LEVEL, FETCH_ALLOW_HOSTS: '127.0.0.1', ...settings },
    ['--import', join(import.meta.dirname, 'shiftedClock.js')],
  );
  atEnd(() => node.stop('SIGKILL'));
  return node;
}

export type Posted = { id: string; event: string; screens: { id: string }[] };

export async function startWebhook() {
  const posts: Posted[] = [];
  const server = createServer((request, response) => {
    json(request).then(
      (post) => response.end(void posts.push(post as Posted)),
      () => response.destroy(),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  atEnd(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, posts };
}

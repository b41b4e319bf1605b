// Keeps the disk's queue short while a large file is written. Synced all at once at the end, the
// file would hold up the database's log, and with it every request.
import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE_MS = 10;

export async function syncWhileWritten(path: string, write: () => Promise<void>): Promise<void> {
  const file = await open(path, 'w');
  let writing = true;
  async function keepSyncing(): Promise<void> {
    while (writing) await Promise.all([file.datasync(), sleep(PAUSE_MS)]);
  }
  const syncing = keepSyncing();
  // Its failure is thrown below, once the writer has let go of the file.
  syncing.catch(() => {});
  try {
    await write();
  } finally {
    writing = false;
    await syncing.finally(() => file.close());
  }
}

// Loaded into a server before it starts: runs its clock ahead by the milliseconds in a file.
// The database's clock stays true.
import { readFileSync } from 'node:fs';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
  const trueNow = Date.now;
  // Read each time: a server that lagged a jump would date its heartbeats minutes too early.
  Date.now = () => trueNow() + Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));
}

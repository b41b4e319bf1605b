// Loaded into a server before it starts: runs its clock ahead by the milliseconds in a file.
// The database's clock stays true.
import { readFileSync } from 'node:fs';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
  const trueNow = Date.now;
  const read = () => Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));
  let ahead = read();
  setInterval(() => (ahead = read()), 100).unref();
  Date.now = () => trueNow() + ahead;
}

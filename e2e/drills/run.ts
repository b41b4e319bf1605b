// `npm run test:cluster` and `npm run test:faults [-- --full --seed N]`, on the built server.
import { parseArgs } from 'node:util';
import { startVitest } from 'vitest/node';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { full: { type: 'boolean', default: false }, seed: { type: 'string', default: '1' } },
});
const [suite, only = ''] = positionals;
const patienceMs = values.full ? 600_000 : 240_000;

await startVitest('test', [only], {
  config: false,
  watch: false,
  dir: import.meta.dirname,
  include: [`${suite}/*.drill.ts`],
  provide: { ...values, patienceMs },
  reporters: ['verbose'],
  // A later step builds on what the earlier ones left.
  bail: 1,
  maxWorkers: 3,
  testTimeout: 3 * patienceMs,
  hookTimeout: patienceMs,
  expect: { poll: { timeout: patienceMs, interval: 200 } },
});

// `npm test`: every suite that needs no outside service.
import { build } from './lib/prepare.js';
import { EXPO_ENV, run } from './lib/run.js';

await build();
await run('npx tsx e2e/support/installChromium.ts');
await run('npx vitest run --project "!e2e"');
await run('npm run -s -w app test', { env: EXPO_ENV });
await run('npx vitest run --project e2e');

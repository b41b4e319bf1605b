// `npm test`: every suite that needs no outside service.
import { provideFfmpeg } from './lib/ffmpeg.js';
import { build } from './lib/prepare.js';
import { EXPO_ENV, run } from './lib/run.js';

await build();
if (!provideFfmpeg()) {
  // At the end, where it is seen.
  process.on('exit', () =>
    console.error(
      'Skipped the tests of converting video: there is no ffmpeg, and it could not be installed.\n' +
        "Install your system's ffmpeg package to run them.",
    ),
  );
}
await run('npx vitest run --project "!e2e"');
await run('npm run -s -w app test', { env: EXPO_ENV });
await run('npx tsx e2e/support/installChromium.ts');
await run('npx vitest run --project e2e');

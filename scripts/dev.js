// `npm run dev`: the server restarts, the player rebuilds and the app reloads on each change.
import { startExpo } from './lib/expo.js';
import { build } from './lib/prepare.js';
import { run } from './lib/run.js';

await build();
await Promise.all([
  run('npx tsx watch --clear-screen=false server/src/main.ts serve'),
  run('npm run -s -w player build -- --watch'),
  startExpo('--web'),
]);

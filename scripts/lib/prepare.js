// Installs and builds only what is missing or out of date.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './run.js';

const SHARED = ['package-lock.json', 'patches', 'core/src', 'content-apps/src'];

/** What each part is built from. */
const PARTS = {
  server: ['server/src', 'scripts/build-server.js'],
  player: ['player'],
  app: ['app', 'scripts/build-offline.js'],
};

const NOT_INPUT = /^(node_modules|__tests__|__mocks__|\..*)$/;

/** @param {string} path @returns {string[]} */
function filesUnder(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) =>
    NOT_INPUT.test(name) ? [] : filesUnder(join(path, name)),
  );
}

/** @param {string[]} inputs @returns {string} */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * Runs `step` unless it last ran on the same inputs. The stamp lives inside the step's output,
 * so deleting the output also deletes it.
 * @param {string} stamp @param {string[]} inputs @param {() => Promise<void>} step
 */
async function whenChanged(stamp, inputs, step) {
  const file = join(ROOT, stamp);
  const current = fingerprint(inputs);
  if (existsSync(file) && readFileSync(file, 'utf8') === current) return;
  await step();
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, current);
}

/** @returns {Promise<void>} */
export function install() {
  return whenChanged('node_modules/.installed', ['package-lock.json', 'patches'], async () => {
    console.error('Installing dependencies…');
    // A patch applies only to a fresh copy, so one that has changed needs its package again.
    for (const patch of readdirSync(join(ROOT, 'patches'))) {
      const name = patch.split('+').slice(0, -1).join('/');
      if (name) rmSync(join(ROOT, 'node_modules', name), { recursive: true, force: true });
    }
    const verb = existsSync(join(ROOT, 'node_modules')) ? 'install' : 'ci';
    // No dependency needs an install script, and our own `prepare` would come back here.
    await run(`npm ${verb} --include=dev --ignore-scripts --no-audit --no-fund`, { quiet: true });
    await run('npx patch-package --error-on-fail', { quiet: true });
  });
}

/** @param {(keyof typeof PARTS)[]} [parts] @returns {Promise<void>} */
export async function build(parts = ['server', 'player', 'app']) {
  await install();
  for (const part of parts) {
    await whenChanged(`dist/${part}/.built`, [...SHARED, ...PARTS[part]], async () => {
      console.error(`Building the ${part}…`);
      await run(`npm run -s build:${part}`, { env: EXPO_ENV, quiet: true });
      if (part !== 'server') await run(`node scripts/compress.js dist/${part}`);
    });
  }
}

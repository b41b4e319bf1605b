import { gzipSync } from 'node:zlib';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { beforeAll, expect, test } from 'vitest';

let output;
const named = (name) => output.find((each) => each.fileName === name);
const textOf = (name) => named(name).code ?? named(name).source;
const linked = (page) =>
  [...textOf(page).matchAll(/(?:src|href)="\/player\/(.*?)"/g)].map((match) => match[1]);

beforeAll(async () => {
  const root = fileURLToPath(new URL('../..', import.meta.url));
  ({ output } = await build({ root, logLevel: 'silent', build: { write: false } }));
}, 180_000);

test('the core stays under 100 KB gzipped, with no schemas, Luxon or app views in it', () => {
  const core = ['index.html', 'sw.js', ...linked('index.html')];
  const bytes = core.reduce((total, name) => total + gzipSync(textOf(name)).length, 0);
  expect(bytes).toBeGreaterThan(10_000);
  expect(bytes).toBeLessThan(100_000);
  const modules = core.flatMap((name) => named(name).moduleIds ?? []);
  expect(modules.filter((id) => /\/(zod|luxon|chart\.js)\/|\/View\.tsx/.test(id))).toEqual([]);
});

test('the page lists every file of its release, so that all can be kept offline', () => {
  const release = JSON.parse(textOf('index.html').match(/id="release".*?>(.*?)<\/script>/)[1]);
  const assets = output
    .map((each) => `/player/${each.fileName}`)
    .filter((name) => name.includes('/assets/'));
  expect(release.files).toEqual(assets.sort());
});

test('the preview has no code that could reach a player’s pairing or cache', () => {
  const code = linked('preview.html').map(textOf).join();
  expect(code).toContain('postMessage');
  expect(code).not.toMatch(/indexedDB|serviceWorker|(local|session)Storage|caches\./);
});

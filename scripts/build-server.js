// Bundles the server with the workspaces it imports. The root's dependencies stay external.
import { build } from 'esbuild';
import { readFileSync, readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from './lib/run.js';

const source = join(ROOT, 'server/src');
const outdir = join(ROOT, 'dist/server');
const workers = readdirSync(source, { recursive: true }).filter((name) =>
  name.endsWith('.worker.ts'),
);
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['main.ts', ...workers].map((name) => ({
    in: join(source, name),
    out: basename(name, '.ts'),
  })),
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries still call require() for Node's own modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});

// Finishes the app's web build, so that it goes on a home screen and opens without a network.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { copyFileSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';

const folder = join(ROOT, 'dist/app');
const { expo } = JSON.parse(readFileSync(join(ROOT, 'app/app.json'), 'utf8'));
const base = `${expo.experiments.baseUrl}/`;

const manifest = {
  name: expo.name,
  start_url: base,
  display: 'standalone',
  theme_color: expo.web.themeColor,
  background_color: expo.web.themeColor,
  icons: [{ src: 'icon.png', sizes: '1024x1024', type: 'image/png' }],
};
writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest));
copyFileSync(join(ROOT, 'app', expo.icon), join(folder, 'icon.png'));

const links = `<link rel="manifest" href="${base}manifest.json"><link rel="apple-touch-icon" href="${base}icon.png">`;
const page = readFileSync(join(folder, 'index.html'), 'utf8').replace('</head>', `${links}</head>`);
writeFileSync(join(folder, 'index.html'), page);

// These have their hash in their name.
const hashed = readdirSync(folder, { recursive: true })
  .map((name) => name.replaceAll('\\', '/'))
  .filter((name) => /^(assets|_expo)\/.*\.(js|css|ttf)$/.test(name));
const files = [
  { url: 'index.html', revision: createHash('sha256').update(page).digest('hex') },
  ...hashed.map((url) => ({ url, revision: null })),
];

await build({
  entryPoints: [join(ROOT, 'app/worker/serviceWorker.ts')],
  outfile: join(folder, 'sw.js'),
  bundle: true,
  minify: true,
  define: { BUILD_FILES: JSON.stringify(files) },
  logLevel: 'warning',
});

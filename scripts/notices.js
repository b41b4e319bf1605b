// Gathers the licence of every package that the builds may contain into dist/LICENSES.txt.
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';

const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));

/** @type {Map<string, string[]>} */
const namesByText = new Map();
for (const [path, { dev, link, version, license }] of Object.entries(packages)) {
  const folder = join(ROOT, path);
  if (dev || link || !path.includes('node_modules/') || !existsSync(folder)) continue;
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map(({ name }) => readFileSync(join(folder, name), 'utf8').trim());
  const text = texts.join('\n\n') || `Licence: ${license ?? 'see the package'}`;
  const name = `${path.split('node_modules/').at(-1)} ${version}`;
  namesByText.set(text, [...(namesByText.get(text) ?? []), name]);
}

const sections = [...namesByText].map(([text, names]) => `${names.join(', ')}\n\n${text}\n`);
writeFileSync(join(ROOT, 'dist/LICENSES.txt'), sections.join(`\n${'-'.repeat(80)}\n\n`));

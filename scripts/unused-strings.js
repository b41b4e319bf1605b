// Fails if app/i18n/en.json holds a string that the app never asks for. Part of `npm run lint`.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';

const source = readdirSync(join(ROOT, 'app/src'), { recursive: true })
  .filter((name) => /\.tsx?$/.test(name) && !name.includes('__tests__'))
  .map((name) => readFileSync(join(ROOT, 'app/src', name), 'utf8'))
  .join('\n');

const keysOf = (node, path) =>
  typeof node === 'string'
    ? [path.join('.').replace(/_(zero|one|other)$/, '')]
    : Object.entries(node).flatMap(([name, child]) => keysOf(child, [...path, name]));

// A key built as `screens.status.${status}` stands for every key that it could be.
const built = [...source.matchAll(/`([a-z]+\.[^`]*)`/g)]
  .map(([, template]) => template.replace(/\$\{[^}]*\}/g, '*'))
  .filter((pattern) => /^[\w.*]+$/.test(pattern))
  .map((pattern) => new RegExp(`^${pattern.replaceAll('.', '\\.').replaceAll('*', '[^.]+')}$`));

const strings = JSON.parse(readFileSync(join(ROOT, 'app/i18n/en.json'), 'utf8'));
const unused = [...new Set(keysOf(strings, []))].filter(
  (key) => !source.includes(`'${key}'`) && !built.some((pattern) => pattern.test(key)),
);
if (unused.length > 0) {
  console.error(`Unused strings in app/i18n/en.json:\n${unused.join('\n')}`);
  process.exit(1);
}

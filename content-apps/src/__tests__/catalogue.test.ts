import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { textOf } from '../../testing/draw';
import { catalogue } from '../catalogue';
import { loadView } from '../views';

test('the catalogue lists each folder with a view, once', () => {
  const folders = readdirSync(new URL('..', import.meta.url), { recursive: true }).flatMap(
    (path) => /^(\w+)\/View\.tsx$/.exec(path)?.[1] ?? [],
  );
  expect(catalogue.map(({ key }) => key).sort()).toEqual(folders.sort());
});

test('an unknown key is refused', async () => {
  await expect(loadView('kit')).rejects.toThrow('There is no app called kit');
});

/** The settings that a form could not label, or that have no limit. */
function faults(node, path) {
  const unbounded =
    (node.type === 'string' && !node.enum && !node.format && !node.maxLength) ||
    (node.type === 'array' && !node.maxItems);
  const fields = node.input === 'city' ? [] : Object.entries(node.properties ?? {});
  return [
    ...(unbounded ? [`${path} has no limit`] : []),
    ...(node.items ? faults(node.items, path) : []),
    ...fields.flatMap(([key, child]) =>
      child.title ? faults(child, `${path}.${key}`) : [`${path}.${key} has no title`],
    ),
  ];
}

test.each(catalogue)('every setting of $key has a title and a limit', (app) => {
  expect(faults(z.toJSONSchema(app.schema, { io: 'input' }), app.key)).toEqual([]);
});

test.each(catalogue.filter((app) => !app.needs_address))(
  'the sample of $key says something in every shape of zone',
  async (app) => {
    const View = await loadView(app.key);
    for (const [width, height] of [
      [1920, 1080],
      [1080, 1920],
      [480, 270],
      [1920, 120],
    ]) {
      const text = textOf(app, View, {}, { width, height });
      expect(text).not.toBe('');
      expect(text).not.toMatch(/undefined|NaN/);
    }
  },
);

// Paths such as `queue.waiting` or `$.sites[0]["free beds"]`.
import { SourceError } from '../contract';
import { shorten } from './text';

const STEP = /\[(?:"([^"]*)"|'([^']*)')\]|([^.[\]]+)/g;

export function valueAt(document: unknown, path: string): unknown {
  let value = document;
  for (const match of path.replace(/^\$(?=[.[]|$)/, '').matchAll(STEP)) {
    const key = match[1] ?? match[2] ?? match[3] ?? '';
    const holder = (typeof value === 'object' && value) || {};
    if (!Object.hasOwn(holder, key)) {
      const keys = shorten(Object.keys(holder).join(', '), 120);
      throw new SourceError(`The data has no “${key}”${keys && `. At that place it has: ${keys}`}`);
    }
    value = (holder as Record<string, unknown>)[key];
  }
  return value;
}

import { SourceError, type AppSource } from '../contract';
import { valueAt } from '../formats/jsonPath';
import { bodyText, parseJson, shorten } from '../formats/text';
import type { Config } from './app';

export type Reading = { value: number };

export default {
  async load({ url, path }, context) {
    const found = valueAt(parseJson(bodyText(await context.fetch(url, 'application/json'))), path);
    // Many services quote their numbers.
    const value = typeof found === 'string' && found.trim() ? Number(found) : found;
    if (typeof value === 'number' && Number.isFinite(value)) return { value };
    throw new SourceError(
      `The path leads to ${shorten(JSON.stringify(found), 80)}, not to a number`,
    );
  },
} satisfies AppSource<Config, Reading>;

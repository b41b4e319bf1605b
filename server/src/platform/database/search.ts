import { fold } from '@signage/core/api/search';
import { and, like, type Column, type SQL } from 'drizzle-orm';

const MAX_WORDS = 8;

/** Rows whose folded column holds every word of `q`, in any order. No words match every row. */
export function matches(column: Column, q: string | undefined): SQL | undefined {
  const words = fold(q ?? '')
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_WORDS);
  return and(...words.map((word) => like(column, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}

// Searches names for words, anywhere in them and in any order.
import { fold } from '@signage/core/api/search';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const MAX_WORDS = 8;

export function wordsOf(q: string | undefined): string[] {
  return fold(q ?? '')
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_WORDS);
}

/** Asked for a word with no three letters or digits in a row, a trigram index reads all it holds. */
const hasTrigram = (word: string): boolean => /[\p{L}\p{N}]{3}/u.test(word);

export function holds(text: SQLWrapper, word: string): SQL {
  const subject = hasTrigram(word) ? text : sql`(${text} || '')`;
  return sql`${subject} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`;
}

/** Rows whose folded text holds every word of `q`. No words match every row. */
export function matches(text: SQLWrapper, q: string | undefined): SQL | undefined {
  return and(...wordsOf(q).map((word) => holds(text, word)));
}

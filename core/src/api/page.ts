// Every list is served in pages.
import { z } from 'zod';
import { text } from './fields';

export const PAGE_SIZE = 50;

export type Page<T> = { items: T[]; next_cursor: string | null };

export const pageQuery = z.strictObject({ cursor: text(2000).optional() });
export const searchQuery = pageQuery.extend({ q: text(100).optional() });

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

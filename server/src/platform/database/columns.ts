// Column types that tables share. Keys are snake_case, so a row is already in the API's shape.
import { customType } from 'drizzle-orm/pg-core';

/** In UTC, PostgreSQL's text needs only respelling, which is many times quicker than a `Date`. */
function toIso(value: string): string {
  if (!value.endsWith('+00') || value[4] !== '-') return new Date(value).toISOString();
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** A timestamptz, read and written as ISO 8601 UTC. Its value comes from the server's clock. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toIso,
});

/** Holds `fold(name)`. Byte order sorts the same on every database, and fastest. */
export const folded = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** For a GIN index. Every search reads its list of recent entries, which by default grows to 4 MB. */
export const SHORT_PENDING_LIST = { gin_pending_list_limit: 64 };

// Column types that tables share. Keys are snake_case, so a row is already in the API's shape.
import { customType } from 'drizzle-orm/pg-core';

/** A timestamptz, read and written as ISO 8601 UTC. Its value comes from the server's clock. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Holds `fold(name)`. Byte order sorts the same on every database, and fastest. */
export const folded = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** For a GIN index. Every search reads its list of recent entries, which by default grows to 4 MB. */
export const SHORT_PENDING_LIST = { gin_pending_list_limit: 64 };

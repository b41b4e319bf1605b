import type { OpeningHours } from '@signage/core/locations/openingHours';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded } from '../platform/database/columns';
import { countColumns } from '../platform/database/counts';

export const locations = pgTable(
  'locations',
  {
    ...owned,
    name: text().notNull(),
    folded_name: folded().notNull(),
    time_zone: text().notNull(),
    address: text(),
    opening_hours: jsonb().$type<OpeningHours>(),
  },
  (t) => [index().on(t.org_id, t.folded_name, t.id)],
);

/** Locations by time zone, which says what zones an organisation has. */
export const zoneCounts = pgTable(
  'zone_counts',
  { ...countColumns, time_zone: text().notNull() },
  (t) => [index().on(t.key_hash), index().on(t.org_id)],
);

import type { OpeningHours } from '@signage/core/locations/openingHours';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded } from '../platform/database/columns';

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

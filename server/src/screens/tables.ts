import type { Rotation } from '@signage/core/device/manifest';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { locations } from '../locations/tables';
import { folded, instant } from '../platform/database/columns';

export const screens = pgTable(
  'screens',
  {
    ...owned,
    location_id: uuid()
      .notNull()
      .references(() => locations.id),
    name: text().notNull(),
    folded_name: folded().notNull(),
    tag_ids: uuid().array().notNull().default([]),
    status: text({ enum: ['online', 'offline', 'attention', 'unpaired'] }).notNull(),
    orientation: text({ enum: ['landscape', 'portrait'] }).notNull(),
    rotation: integer().$type<Rotation>().notNull().default(0),
    assigned_type: text({ enum: ['playlist', 'layout', 'schedule', 'none'] })
      .notNull()
      .default('none'),
    assigned_id: uuid(),
    manifest_version: integer().notNull().default(1),
    created_at: instant().notNull(),
  },
  (t) => [index().on(t.org_id), index().on(t.location_id, t.folded_name, t.id)],
);

import { ROLES } from '@signage/core/accounts/roles';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { owned, users } from '../accounts/tables';
import { folded, instant } from '../platform/database/columns';

export const invitations = pgTable(
  'invitations',
  {
    ...owned,
    email: folded().notNull(),
    role: text({ enum: ROLES }).notNull(),
    /** Not hashed, because owners can copy the link at any time. So it proves no mailbox. */
    token: text().notNull().unique(),
    invited_by: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expires_at: instant().notNull(),
    created_at: instant().notNull(),
  },
  (t) => [unique().on(t.org_id, t.email)],
);

import { TICKET_STATES, type Ticket } from '@signage/core/support/api';
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ofUser, owned } from '../accounts/tables';
import { instant } from '../platform/database/columns';
import { screens } from '../screens/tables';

export const tickets = pgTable(
  'tickets',
  {
    ...owned,
    ...ofUser,
    /** Chosen by the app, so that a message sent twice is one ticket. */
    client_id: uuid(),
    screen_id: uuid().references(() => screens.id, { onDelete: 'set null' }),
    screen_name: text(),
    /** The screen's state when the ticket was opened, as lines for the operator. */
    diagnostics: text(),
    message: text().notNull(),
    state: text({ enum: TICKET_STATES }).notNull(),
    answers: jsonb().$type<Ticket['answers']>().notNull().default([]),
    created_at: instant().notNull(),
  },
  (t) => [
    unique().on(t.user_id, t.client_id),
    index().on(t.org_id, t.created_at, t.id),
    index().on(t.screen_id),
  ],
);

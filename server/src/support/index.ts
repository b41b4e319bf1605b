import { supportRoutes } from '@signage/core/support/api';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import type { Member } from '../platform/http/access';
import type { Limit } from '../platform/limits';
import { tellOperator } from './desk';
import { diagnose } from './diagnostics';
import { tickets } from './tables';

const TICKETS: Limit = { name: 'ticket', max: 60, windowMs: 3_600_000 };

const visibleTo = ({ orgId, userId, role }: Member) =>
  and(eq(tickets.org_id, orgId), role === 'owner' ? undefined : eq(tickets.user_id, userId));

const selectTickets = (db: Db, ...where: (SQL | undefined)[]) =>
  db
    .select({ ...getTableColumns(tickets), user_email: users.email })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.user_id))
    .where(and(...where));

export function register({ services, mount }: Feature): void {
  const { db, clock, limits, realtime } = services;

  mount(supportRoutes.list, ({ query, caller }) =>
    paginate(
      { cursor: query.cursor, by: [tickets.created_at, tickets.id], descending: true },
      ({ after, order, limit }) =>
        selectTickets(db, visibleTo(caller), after)
          .orderBy(...order)
          .limit(limit),
    ),
  );

  mount(supportRoutes.get, async ({ params, caller }) =>
    found(await selectTickets(db, visibleTo(caller), eq(tickets.id, params.id)), 'Ticket'),
  );

  mount(supportRoutes.create, async ({ body, caller: { orgId, userId } }) => {
    const earlier = async (from: Db) =>
      body.client_id
        ? selectTickets(from, eq(tickets.user_id, userId), eq(tickets.client_id, body.client_id))
        : [];
    const [repeated] = await earlier(db);
    if (repeated) return repeated;

    const attached = body.screen_id ? await diagnose(db, orgId, body.screen_id) : {};
    await limits.take(TICKETS, userId);
    return db.transaction(async (tx) => {
      const [ticket] = await tx
        .insert(tickets)
        .values({
          ...body,
          ...attached,
          org_id: orgId,
          user_id: userId,
          state: 'open',
          created_at: clock.iso(),
        })
        .onConflictDoNothing()
        .returning({ id: tickets.id });
      if (!ticket) return only(await earlier(tx));
      await tellOperator(services, tx, ticket.id);
      realtime.toOrg(tx, orgId, { type: 'changed', resource: 'tickets' });
      return only(await selectTickets(tx, eq(tickets.id, ticket.id)));
    });
  });
}

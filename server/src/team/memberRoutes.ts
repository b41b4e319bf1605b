// Reading members, changing their roles, and removing or leaving.
import { accountRoutes } from '@signage/core/accounts/api';
import { teamRoutes } from '@signage/core/team/api';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { members, users } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import { found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { asOwner, changeMembership } from './membership';

const selectMembers = (db: Db) =>
  db
    .select({ ...getTableColumns(members), email: users.email })
    .from(members)
    .innerJoin(users, eq(users.id, members.user_id));

export function mountMemberRoutes({ services, mount }: Feature): void {
  const { db } = services;

  mount(teamRoutes.members, ({ query, caller }) =>
    paginate({ cursor: query.cursor, by: [users.email] }, ({ after, order, limit }) =>
      selectMembers(db)
        .where(and(eq(members.org_id, caller.orgId), matches(users.email, query.q), after))
        .orderBy(...order)
        .limit(limit),
    ),
  );

  mount(teamRoutes.member, async ({ params, caller }) =>
    found(
      await selectMembers(db).where(
        and(eq(members.org_id, caller.orgId), eq(members.id, params.id)),
      ),
      'Member',
    ),
  );

  mount(teamRoutes.changeRole, ({ params, body, caller }) =>
    asOwner(services, caller, async (tx) => {
      const who = eq(members.id, params.id);
      await changeMembership(services, tx, caller.orgId, who, body.role);
      return only(await selectMembers(tx).where(who));
    }),
  );

  mount(teamRoutes.removeMember, ({ params, caller }) =>
    asOwner(services, caller, (tx) =>
      changeMembership(services, tx, caller.orgId, eq(members.id, params.id), null),
    ),
  );

  mount(accountRoutes.leaveOrganization, ({ caller }) =>
    db.transaction((tx) =>
      changeMembership(services, tx, caller.orgId, eq(members.user_id, caller.userId), null),
    ),
  );
}

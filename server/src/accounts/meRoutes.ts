// What users manage of their own: their password, their account and which organisation is open.
import { accountRoutes, type Organization } from '@signage/core/accounts/api';
import { planStatusAt, trialDaysLeft } from '@signage/core/accounts/roles';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../platform/database/db';
import { conflict, found, invalid, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { createOrganization } from './create';
import { checkPassword, holdCheckedUser, replacePassword, type UserRow } from './credentials';
import { deleteAccount } from './deleteAccount';
import { accessChanged } from './identities';
import { hashPassword } from './passwords';
import { moveSession } from './sessions';
import { members, organizations, users } from './tables';

export function mountMeRoutes({ services, mount }: Feature): void {
  const { db, clock, events } = services;

  const selectUser = (from: Db, id: string) => from.select().from(users).where(eq(users.id, id));

  function describe(row: typeof organizations.$inferSelect): Organization {
    const now = clock.now();
    return {
      ...row,
      plan_status: planStatusAt(row, now),
      trial_days_left: trialDaysLeft(row, now),
    };
  }

  /** A wrong password is a 400 here, since a 401 would make the app refresh its session. */
  async function recheck(
    userId: string,
    ip: string,
    password: string,
    field: string,
  ): Promise<UserRow> {
    const { email, password_hash } = found(await selectUser(db, userId), 'Account');
    if (!password_hash)
      throw invalid('This account has no password yet. Set one with a reset link', field);
    const user = await checkPassword(services, ip, email, password);
    if (!user) throw invalid('This is not your password', field);
    return user;
  }

  mount(accountRoutes.me, async ({ caller }) => {
    const rows = await db
      .select({ user: users, role: members.role, organization: organizations })
      .from(users)
      .leftJoin(members, eq(members.user_id, users.id))
      .leftJoin(organizations, eq(organizations.id, members.org_id))
      .where(eq(users.id, caller.userId))
      .orderBy(organizations.name, organizations.id);
    const { id, email, confirmed_at, password_hash } = found(rows, 'Account').user;
    const joined = rows.flatMap(({ role, organization }) =>
      role && organization ? [{ ...describe(organization), role }] : [],
    );
    const current = joined.find((organization) => organization.id === caller.orgId) ?? null;
    return {
      user: {
        id,
        email,
        email_confirmed: confirmed_at !== null,
        has_password: password_hash !== null,
      },
      organization: current,
      role: current?.role ?? null,
      plan_status: current?.plan_status ?? null,
      organizations: joined,
    };
  });

  mount(accountRoutes.changePassword, async ({ body, caller, request }) => {
    const user = await recheck(
      caller.userId,
      request.ip,
      body.current_password,
      'current_password',
    );
    const hash = await hashPassword(body.password);
    await db.transaction(async (tx) => {
      await holdCheckedUser(tx, user);
      await replacePassword(services, tx, user.id, hash, caller.sessionId);
    });
  });

  mount(accountRoutes.deleteAccount, async ({ body, caller, request }) =>
    deleteAccount(services, await recheck(caller.userId, request.ip, body.password, 'password')),
  );

  mount(accountRoutes.switchOrganization, async ({ body, caller }) => {
    const mine = and(eq(members.user_id, caller.userId), eq(members.org_id, body.organization_id));
    const { org_id } = found(await db.select().from(members).where(mine), 'Organisation');
    return moveSession(services, db, caller.sessionId, org_id);
  });

  mount(accountRoutes.createOrganization, ({ body, caller }) =>
    db.transaction(async (tx) => {
      await selectUser(tx, caller.userId).for('no key update');
      if (await tx.$count(members, eq(members.user_id, caller.userId))) {
        throw conflict('has_organization', 'You already belong to an organisation');
      }
      const orgId = await createOrganization(services, tx, body.name, caller.userId);
      return moveSession(services, tx, caller.sessionId, orgId);
    }),
  );

  mount(accountRoutes.organization, async ({ caller }) =>
    describe(
      found(
        await db.select().from(organizations).where(eq(organizations.id, caller.orgId)),
        'Organisation',
      ),
    ),
  );

  mount(accountRoutes.renameOrganization, async ({ body, caller: { orgId } }) => {
    const renamed = await db
      .update(organizations)
      .set(body)
      .where(eq(organizations.id, orgId))
      .returning();
    events.publish(db, accessChanged, { orgId });
    return describe(only(renamed));
  });
}

import { eq } from 'drizzle-orm';
import { defineEvent } from '../platform/events/events';
import type { Services } from '../platform/services';
import { changeMembership, lockTeam } from '../team/membership';
import { holdCheckedUser, type UserRow } from './credentials';
import { accessChanged } from './identities';
import { members, organizations, users } from './tables';

/** Its rows have all gone, its players' included. */
export const organizationDeleted = defineEvent<{ orgId: string }>('organization-deleted');

/** An organisation with nobody else in it goes too. One that would be left ownerless stops it all. */
export async function deleteAccount(services: Services, user: UserRow): Promise<void> {
  const { db, events } = services;
  await db.transaction(async (tx) => {
    await holdCheckedUser(tx, user);
    const joined = await tx
      .select()
      .from(members)
      .where(eq(members.user_id, user.id))
      .orderBy(members.org_id);
    for (const { id, org_id: orgId } of joined) {
      await lockTeam(tx, orgId);
      if ((await tx.$count(members, eq(members.org_id, orgId))) > 1) {
        await changeMembership(services, tx, orgId, eq(members.id, id), null);
      } else {
        await tx.delete(organizations).where(eq(organizations.id, orgId));
        events.publish(tx, organizationDeleted, { orgId });
      }
    }
    await tx.delete(users).where(eq(users.id, user.id));
    events.publish(tx, accessChanged, { userId: user.id });
  });
}

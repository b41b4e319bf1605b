// Changing a role and removing a member, such that an organisation always keeps an owner.
import type { Role } from '@signage/core/accounts/roles';
import { and, eq, type SQL } from 'drizzle-orm';
import { accessChanged } from '../accounts/identities';
import { members, organizations } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { ApiError, conflict, found } from '../platform/errors';
import type { Member } from '../platform/http/access';
import type { Services } from '../platform/services';
import { withdrawLinksKnownTo } from './invitationLinks';

/** Changes to one team take turns. Returns the organisation's name. */
export async function lockTeam(tx: Db, orgId: string): Promise<string> {
  const rows = await tx
    .select()
    .from(organizations)
    .where(eq(organizations.id, orgId))
    .for('no key update');
  return found(rows, 'Organisation').name;
}

/** Runs in the team's turn, provided that the caller has not been demoted while waiting for it. */
export function asOwner<T>(
  { db }: Services,
  caller: Member,
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    await lockTeam(tx, caller.orgId);
    const isOwner = await tx.$count(
      members,
      and(ownersOf(caller.orgId), eq(members.user_id, caller.userId)),
    );
    if (!isOwner) throw new ApiError(403, 'role_forbids', 'Only an owner can do this');
    return work(tx);
  });
}

const ownersOf = (orgId: string) => and(eq(members.org_id, orgId), eq(members.role, 'owner'));

/** A null `role` removes the member. */
export async function changeMembership(
  services: Services,
  tx: Db,
  orgId: string,
  who: SQL,
  role: Role | null,
): Promise<void> {
  const name = await lockTeam(tx, orgId);
  const member = found(
    await tx
      .select()
      .from(members)
      .where(and(eq(members.org_id, orgId), who)),
    'Member',
  );
  if (member.role === 'owner' && role !== 'owner') {
    if ((await tx.$count(members, ownersOf(orgId))) === 1) {
      throw conflict('last_owner', `${name} needs an owner. Make someone else an owner first`);
    }
    await withdrawLinksKnownTo(services, tx, orgId, member.user_id);
  }
  if (role) await tx.update(members).set({ role }).where(eq(members.id, member.id));
  else await tx.delete(members).where(eq(members.id, member.id));
  services.events.publish(tx, accessChanged, { userId: member.user_id });
  services.realtime.toOrg(tx, orgId, { type: 'changed', resource: 'members' });
}

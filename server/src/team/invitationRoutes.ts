// An owner's side of invitations.
import { DAY_MS } from '@signage/core/accounts/roles';
import { teamRoutes, type Invitation } from '@signage/core/team/api';
import { and, eq } from 'drizzle-orm';
import { linkUrl } from '../accounts/links';
import { members, users } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { conflict, found } from '../platform/errors';
import type { Feature } from '../platform/feature';
import type { Member } from '../platform/http/access';
import { randomToken } from '../platform/keys';
import type { Limit } from '../platform/limits';
import { mailInvitation, type InvitationRow } from './invitationLinks';
import { asOwner } from './membership';
import { invitations } from './tables';

const LIFE_MS = 7 * DAY_MS;
const INVITATION_MAILS: Limit = { name: 'invite', max: 500, windowMs: 3_600_000 };

export function mountInvitationRoutes({ services, mount }: Feature): void {
  const { db, clock, limits } = services;

  const describe = (row: InvitationRow): Invitation => ({
    ...row,
    accept_url: linkUrl(services, 'invite', row.token),
    expired: row.expires_at <= clock.iso(),
  });
  const one = ({ orgId }: Member, id: string) =>
    and(eq(invitations.org_id, orgId), eq(invitations.id, id));

  async function saveAndMail(
    caller: Member,
    save: (tx: Db) => Promise<InvitationRow[]>,
  ): Promise<Invitation> {
    await limits.take(INVITATION_MAILS, caller.orgId);
    return asOwner(services, caller, async (tx) => {
      const invitation = found(await save(tx), 'Invitation');
      await mailInvitation(services, tx, invitation);
      return describe(invitation);
    });
  }

  mount(teamRoutes.invitations, async ({ query, caller }) => {
    const page = await paginate(
      { cursor: query.cursor, by: [invitations.email] },
      ({ after, order, limit }) =>
        db
          .select()
          .from(invitations)
          .where(and(eq(invitations.org_id, caller.orgId), after))
          .orderBy(...order)
          .limit(limit),
    );
    return { ...page, items: page.items.map(describe) };
  });

  mount(teamRoutes.invite, ({ body: { email, role }, caller }) =>
    saveAndMail(caller, async (tx) => {
      const [joined] = await tx
        .select({ id: members.id })
        .from(members)
        .innerJoin(users, eq(users.id, members.user_id))
        .where(and(eq(members.org_id, caller.orgId), eq(users.email, email)));
      if (joined) {
        const message = 'This person is already a member';
        throw conflict('already_member', message, { fields: { email: message } });
      }
      const terms = {
        role,
        token: randomToken(),
        invited_by: caller.userId,
        expires_at: clock.iso(LIFE_MS),
        created_at: clock.iso(),
      };
      return tx
        .insert(invitations)
        .values({ org_id: caller.orgId, email, ...terms })
        .onConflictDoUpdate({ target: [invitations.org_id, invitations.email], set: terms })
        .returning();
    }),
  );

  mount(teamRoutes.resendInvitation, ({ params, caller }) =>
    saveAndMail(caller, (tx) =>
      tx
        .update(invitations)
        .set({ expires_at: clock.iso(LIFE_MS) })
        .where(one(caller, params.id))
        .returning(),
    ),
  );

  mount(teamRoutes.revokeInvitation, async ({ params, caller }) => {
    found(await db.delete(invitations).where(one(caller, params.id)).returning(), 'Invitation');
  });
}

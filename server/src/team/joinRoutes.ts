// The invited person's side of invitations.
import { newPassword } from '@signage/core/accounts/api';
import { teamRoutes } from '@signage/core/team/api';
import { and, eq, gt } from 'drizzle-orm';
import { addMember, createUser } from '../accounts/create';
import { checkPassword, holdCheckedUser, userByEmail } from '../accounts/credentials';
import { deadLink, mailLink } from '../accounts/links';
import { hashPassword } from '../accounts/passwords';
import { startSession } from '../accounts/sessions';
import { organizations } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { ApiError } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { validate } from '../platform/http/validate';
import { lockTeam } from './membership';
import { invitations } from './tables';

export function mountJoinRoutes({ services, mount }: Feature): void {
  const { db, clock, realtime } = services;
  const live = (token: string) =>
    and(eq(invitations.token, token), gt(invitations.expires_at, clock.iso()));

  async function offerOf(token: string) {
    const [offer] = await db
      .select({
        email: invitations.email,
        role: invitations.role,
        orgId: invitations.org_id,
        organization_name: organizations.name,
      })
      .from(invitations)
      .innerJoin(organizations, eq(organizations.id, invitations.org_id))
      .where(live(token));
    if (!offer) throw deadLink();
    return { ...offer, has_account: (await userByEmail(db, offer.email)) !== undefined };
  }

  // Each of these two does its slow hashing first, and returns the step that gives the user's id.
  async function asNewUser(email: string, password: string) {
    const hash = await hashPassword(validate(newPassword, password, 'password'));
    return async (tx: Db) => {
      const id = await createUser(services, tx, email, hash);
      await mailLink(services, tx, { id, email }, 'confirm');
      return id;
    };
  }

  async function asExistingUser(email: string, password: string, ip: string) {
    const user = await checkPassword(services, ip, email, password);
    if (!user) {
      const message = 'This is not your account’s password. If you do not know it, reset it first';
      throw new ApiError(401, 'wrong_credentials', message, { fields: { password: message } });
    }
    return (tx: Db) => holdCheckedUser(tx, user).then(() => user.id);
  }

  mount(teamRoutes.previewInvitation, ({ body }) => offerOf(body.token));

  mount(teamRoutes.acceptInvitation, async ({ body: { token, password }, request }) => {
    const { email, orgId, has_account } = await offerOf(token);
    const identify = await (has_account
      ? asExistingUser(email, password, request.ip)
      : asNewUser(email, password));
    return db.transaction(async (tx) => {
      const userId = await identify(tx);
      await lockTeam(tx, orgId);
      const [invitation] = await tx.delete(invitations).where(live(token)).returning();
      if (!invitation) throw deadLink();
      await addMember(services, tx, orgId, userId, invitation.role);
      for (const resource of ['members', 'invitations'])
        realtime.toOrg(tx, orgId, { type: 'changed', resource });
      return startSession(services, tx, userId, orgId);
    });
  });
}

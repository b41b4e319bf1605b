// Mailing an invitation's link, and taking links back.
import { and, eq } from 'drizzle-orm';
import { linkUrl } from '../accounts/links';
import { organizations, users } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { only } from '../platform/errors';
import { randomToken } from '../platform/keys';
import type { Services } from '../platform/services';
import { invitations } from './tables';

export type InvitationRow = typeof invitations.$inferSelect;

const AS_ROLE = {
  owner: 'an owner, who manages everything, the team included',
  editor: 'an editor, who manages screens and what they play',
  viewer: 'a viewer, who sees the screens’ status and gets alerts',
};

export async function mailInvitation(
  services: Services,
  tx: Db,
  invitation: InvitationRow,
): Promise<void> {
  const { name, inviter } = only(
    await tx
      .select({ name: organizations.name, inviter: users.email })
      .from(organizations)
      .innerJoin(users, eq(users.id, invitation.invited_by))
      .where(eq(organizations.id, invitation.org_id)),
  );
  await services.mail.send(tx, {
    to: invitation.email,
    subject: `Join ${name} on Signage`,
    paragraphs: [`${inviter} has invited you to join ${name} as ${AS_ROLE[invitation.role]}.`],
    action: { label: 'Accept the invitation', url: linkUrl(services, 'invite', invitation.token) },
    note: `The link works once, until ${invitation.expires_at.slice(0, 10)}. If you have several of these mails, use the newest.`,
  });
}

/**
 * An owner has seen every link, and could get back in with one. So the invitations of someone who
 * stops being an owner are revoked, and everyone else's are mailed again with a new link.
 */
export async function withdrawLinksKnownTo(
  services: Services,
  tx: Db,
  orgId: string,
  userId: string,
): Promise<void> {
  const inOrg = eq(invitations.org_id, orgId);
  await tx.delete(invitations).where(and(inOrg, eq(invitations.invited_by, userId)));
  for (const invitation of await tx.select().from(invitations).where(inOrg)) {
    const token = randomToken();
    await tx.update(invitations).set({ token }).where(eq(invitations.id, invitation.id));
    if (invitation.expires_at > services.clock.iso()) {
      await mailInvitation(services, tx, { ...invitation, token });
    }
  }
  services.realtime.toOrg(tx, orgId, { type: 'changed', resource: 'invitations' });
}

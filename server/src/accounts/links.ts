// Links that work once and expire, and the mails that carry them.
import type { LinkKind } from '@signage/core/accounts/api';
import { DAY_MS } from '@signage/core/accounts/roles';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Db } from '../platform/database/db';
import { ApiError } from '../platform/errors';
import { hashToken, randomToken } from '../platform/keys';
import type { Services } from '../platform/services';
import { links } from './tables';

type Link = typeof links.$inferSelect;
type Kind = Link['kind'];
export type MailedKind = Exclude<Kind, 'handover'>;

const LIFE_MS: Record<Kind, number> = {
  magic: 15 * 60_000,
  reset: 60 * 60_000,
  confirm: 7 * DAY_MS,
  handover: 60_000,
};

const UNASKED = 'If you did not ask for it, ignore this mail.';

const WORDING: Record<MailedKind, { subject: string; lead: string; label: string; note: string }> =
  {
    magic: {
      subject: 'Sign in to Signage',
      lead: 'Open this link on the device where you want to sign in.',
      label: 'Sign in',
      note: `The link works once, for 15 minutes. ${UNASKED}`,
    },
    reset: {
      subject: 'Reset your Signage password',
      lead: 'Choosing a new password signs you out on every other device.',
      label: 'Choose a new password',
      note: `The link works once, for an hour. ${UNASKED}`,
    },
    confirm: {
      subject: 'Confirm your address for Signage',
      lead: 'Welcome to Signage. Open this link while you are signed in, to confirm that this address is yours.',
      label: 'Confirm my address',
      note: `The link works for 7 days. ${UNASKED}`,
    },
  };

/** Mail programs do not follow an app's own scheme, so a phone's link opens a page that does. */
export function linkUrl(
  { settings }: Services,
  kind: LinkKind,
  token: string,
  onPhone = false,
): string {
  return `${settings.publicUrl}/${onPhone ? 'open' : 'app'}/${kind}?token=${token}`;
}

export async function createLink(
  { clock }: Services,
  db: Db,
  userId: string,
  kind: Kind,
): Promise<string> {
  const token = randomToken();
  await db.insert(links).values({
    token_hash: hashToken(token),
    user_id: userId,
    kind,
    expires_at: clock.iso(LIFE_MS[kind]),
  });
  return token;
}

export async function mailLink(
  services: Services,
  db: Db,
  user: { id: string; email: string },
  kind: MailedKind,
  onPhone = false,
): Promise<void> {
  const { subject, lead, label, note } = WORDING[kind];
  const url = linkUrl(services, kind, await createLink(services, db, user.id, kind), onPhone);
  await services.mail.send(db, {
    to: user.email,
    subject,
    paragraphs: [lead],
    action: { label, url },
    note,
  });
}

/** Uses the link up, unless the transaction rolls back. */
export async function spendLink(
  { clock }: Services,
  db: Db,
  token: string,
  kinds: Kind[],
): Promise<Link> {
  const [link] = await db
    .delete(links)
    .where(
      and(
        eq(links.token_hash, hashToken(token)),
        inArray(links.kind, kinds),
        gt(links.expires_at, clock.iso()),
      ),
    )
    .returning();
  if (!link) throw deadLink();
  return link;
}

export function deadLink(): ApiError {
  return new ApiError(
    400,
    'link_invalid',
    'This link has expired or was already used. Ask for a new one',
  );
}

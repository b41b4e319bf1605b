// Magic links, password resets and confirming an address.
import { accountRoutes } from '@signage/core/accounts/api';
import { eq } from 'drizzle-orm';
import { ApiError, only, unauthenticated } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { defineJob } from '../platform/jobs/jobs';
import type { Limit } from '../platform/limits';
import { GUESSES_AT_ACCOUNT, markConfirmed, replacePassword, userByEmail } from './credentials';
import { createLink, mailLink, spendLink, type MailedKind } from './links';
import { hashPassword } from './passwords';
import { startSession } from './sessions';
import { sessions, users } from './tables';

const LINKS_TO_MAILBOX: Limit = { name: 'link', max: 10, windowMs: 15 * 60_000 };
const LINKS_FROM_ADDRESS: Limit = { name: 'link-ip', max: 200, windowMs: 3_600_000 };

type Request = { email: string; client?: 'web' | 'phone' };

/** The account is looked up after the answer has gone, so not even its timing tells if there is one. */
const offerLink = defineJob<Request & { kind: MailedKind }>('offer-link');

export function mountLinkRoutes({ services, mount }: Feature): void {
  const { db, jobs, limits } = services;
  const userById = async (id: string) =>
    only(await db.select().from(users).where(eq(users.id, id)));

  jobs.work(offerLink, async ({ email, client, kind }) => {
    const user = await userByEmail(db, email);
    if (user) await db.transaction((tx) => mailLink(services, tx, user, kind, client === 'phone'));
  });

  async function requestLink(kind: MailedKind, ip: string, request: Request): Promise<void> {
    await limits.take(LINKS_FROM_ADDRESS, ip);
    await limits.take(LINKS_TO_MAILBOX, request.email);
    await jobs.enqueue(db, offerLink, { ...request, kind });
  }

  mount(accountRoutes.requestMagicLink, ({ body, request }) =>
    requestLink('magic', request.ip, body),
  );
  mount(accountRoutes.requestReset, ({ body, request }) => requestLink('reset', request.ip, body));
  mount(accountRoutes.requestConfirmation, async ({ caller, request }) => {
    const { email, confirmed_at } = await userById(caller.userId);
    if (!confirmed_at) await requestLink('confirm', request.ip, { email });
  });

  mount(accountRoutes.handOver, ({ caller }) =>
    db.transaction(async (tx) => {
      // The lock orders this with a reset, which ends the session and its links together.
      await tx.select().from(users).where(eq(users.id, caller.userId)).for('share');
      if (!(await tx.$count(sessions, eq(sessions.id, caller.sessionId)))) throw unauthenticated();
      return { token: await createLink(services, tx, caller.userId, 'handover') };
    }),
  );

  mount(accountRoutes.verifyMagicLink, ({ body }) =>
    db.transaction(async (tx) => {
      const { user_id, kind } = await spendLink(services, tx, body.token, ['magic', 'handover']);
      // Anyone can sign up with any address, so the password may not be this mailbox's owner's.
      if (kind === 'magic' && (await markConfirmed(services, tx, user_id))) {
        await replacePassword(services, tx, user_id, null);
      }
      return startSession(services, tx, user_id);
    }),
  );

  mount(accountRoutes.resetPassword, async ({ body, request }) => {
    await limits.take(LINKS_FROM_ADDRESS, request.ip);
    const hash = await hashPassword(body.password);
    const session = await db.transaction(async (tx) => {
      const { user_id } = await spendLink(services, tx, body.token, ['reset']);
      await markConfirmed(services, tx, user_id);
      await replacePassword(services, tx, user_id, hash);
      return startSession(services, tx, user_id);
    });
    await limits.forget(GUESSES_AT_ACCOUNT, (await userById(session.user_id)).email);
    return session;
  });

  mount(accountRoutes.confirmEmail, ({ body, caller }) =>
    db.transaction(async (tx) => {
      const { user_id } = await spendLink(services, tx, body.token, ['confirm']);
      if (user_id !== caller.userId) {
        throw new ApiError(
          400,
          'link_invalid',
          'This link is for another account. Sign in to that one, then open it again',
        );
      }
      await markConfirmed(services, tx, user_id);
    }),
  );
}

// Signing up, in and out.
import { accountRoutes } from '@signage/core/accounts/api';
import type { Feature } from '../platform/feature';
import type { Limit } from '../platform/limits';
import { createOrganization, createUser } from './create';
import { checkPassword, holdCheckedUser, wrongCredentials } from './credentials';
import { mailLink } from './links';
import { hashPassword } from './passwords';
import { endSession, refreshSession, startSession } from './sessions';

const SIGN_UPS: Limit = { name: 'sign-up', max: 30, windowMs: 3_600_000 };

export function mountPasswordRoutes({ services, mount }: Feature): void {
  const { db, limits } = services;

  mount(accountRoutes.signUp, async ({ body: { email, password, organization_name }, request }) => {
    await limits.take(SIGN_UPS, request.ip);
    const hash = await hashPassword(password);
    return db.transaction(async (tx) => {
      const id = await createUser(services, tx, email, hash);
      const orgId = await createOrganization(services, tx, organization_name, id);
      await mailLink(services, tx, { id, email }, 'confirm');
      return startSession(services, tx, id, orgId);
    });
  });

  mount(accountRoutes.logIn, async ({ body, request }) => {
    const user = await checkPassword(services, request.ip, body.email, body.password);
    if (!user) throw wrongCredentials();
    return db.transaction(async (tx) => {
      await holdCheckedUser(tx, user);
      return startSession(services, tx, user.id);
    });
  });

  mount(accountRoutes.refresh, ({ body }) => refreshSession(services, body.refresh_token));
  mount(accountRoutes.logOut, ({ body }) => endSession(services, body.refresh_token));
}

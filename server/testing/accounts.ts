// Signed-in people for tests, made straight in the database so that they cost no password hashing.
import { randomUUID } from 'node:crypto';
import type { Session } from '@signage/core/accounts/api';
import type { Role } from '@signage/core/accounts/roles';
import { eq } from 'drizzle-orm';
import { addMember, createOrganization, createUser } from '../src/accounts/create';
import { hashPassword } from '../src/accounts/passwords';
import { changePlan } from '../src/accounts/plan';
import { startSession } from '../src/accounts/sessions';
import { users } from '../src/accounts/tables';
import { accessToken, readRefreshToken } from '../src/accounts/tokens';
import type { Services } from '../src/platform/services';
import { createClient, type Client } from './client';

export const PASSWORD = 'correct horse battery';

export type Account = Client & {
  email: string;
  password: string;
  userId: string;
  orgId: string;
  /** As it was at sign-in. */
  session: Session;
  /** An access token that is valid by the test clock, wherever that has been moved. */
  readonly token: string;
};

export type AccountOptions = {
  email?: string;
  organizationName?: string;
  /** `active` suits a test that moves the clock past the trial. */
  plan?: 'trial' | 'active' | 'expired';
};

type Host = { readonly url: string; readonly services: Services };

let passwordHash: Promise<string> | undefined;

export async function createAccount(
  host: Host,
  {
    email = `${randomUUID().slice(0, 8)}@example.com`,
    organizationName = 'Corner Café',
    plan,
  }: AccountOptions,
  joining?: { orgId: string; role: Role },
): Promise<Account> {
  const { services } = host;
  const hash = await (passwordHash ??= hashPassword(PASSWORD));
  const session = await services.db.transaction(async (tx) => {
    const userId = await createUser(services, tx, email, hash);
    await tx.update(users).set({ confirmed_at: services.clock.iso() }).where(eq(users.id, userId));
    if (joining) await addMember(services, tx, joining.orgId, userId, joining.role);
    else await createOrganization(services, tx, organizationName, userId);
    return startSession(services, tx, userId);
  });
  if (plan && plan !== 'trial') {
    await changePlan(services, email, { action: plan === 'active' ? 'activate' : 'expire' });
  }

  const orgId = session.organization_id!;
  const { sessionId } = readRefreshToken(services, session.refresh_token)!;
  const token = () => accessToken(host.services, sessionId, orgId);
  return {
    ...createClient(() => host.url, token),
    email,
    password: PASSWORD,
    userId: session.user_id,
    orgId,
    session,
    get token() {
      return token();
    },
  };
}

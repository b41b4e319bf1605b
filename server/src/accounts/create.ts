// New users, organisations and memberships.
import { DAY_MS, TRIAL_DAYS, type Role } from '@signage/core/accounts/roles';
import type { Db } from '../platform/database/db';
import { conflict, only } from '../platform/errors';
import type { Services } from '../platform/services';
import { accessChanged } from './identities';
import { members, organizations, users } from './tables';

/** Returns the user's id. */
export async function createUser(
  { clock }: Services,
  db: Db,
  email: string,
  passwordHash: string,
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email, password_hash: passwordHash, created_at: clock.iso() })
    .onConflictDoNothing()
    .returning();
  if (user) return user.id;
  const message = 'This address already has an account. Sign in, or reset its password';
  throw conflict('email_taken', message, { fields: { email: message } });
}

/** Starts its trial, and returns its id. */
export async function createOrganization(
  services: Services,
  db: Db,
  name: string,
  ownerId: string,
): Promise<string> {
  const { clock } = services;
  const created_at = clock.iso();
  const trial_ends_at = new Date(Date.parse(created_at) + TRIAL_DAYS * DAY_MS).toISOString();
  const { id } = only(
    await db
      .insert(organizations)
      .values({ name, plan_status: 'trial', trial_ends_at, created_at })
      .returning(),
  );
  await addMember(services, db, id, ownerId, 'owner');
  return id;
}

/** Someone who is already a member keeps the role they have. */
export async function addMember(
  { clock, events }: Services,
  db: Db,
  orgId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await db
    .insert(members)
    .values({ org_id: orgId, user_id: userId, role, created_at: clock.iso() })
    .onConflictDoNothing();
  events.publish(db, accessChanged, { userId });
}

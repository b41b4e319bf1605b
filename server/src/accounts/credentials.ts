// Checking and changing what proves that someone is a user: a password, or their mailbox.
import { and, eq, isNull, ne } from 'drizzle-orm';
import { pushTokens } from '../alerts/tables';
import type { Db } from '../platform/database/db';
import { ApiError } from '../platform/errors';
import type { Limit } from '../platform/limits';
import type { Services } from '../platform/services';
import { accessChanged } from './identities';
import { passwordMatches } from './passwords';
import { endSessionsOf } from './sessions';
import { links, users } from './tables';

export type UserRow = typeof users.$inferSelect;

const QUARTER_HOUR_MS = 15 * 60_000;
export const GUESSES_AT_ACCOUNT: Limit = { name: 'password', max: 10, windowMs: QUARTER_HOUR_MS };
const GUESSES_FROM_ADDRESS: Limit = { name: 'password-ip', max: 100, windowMs: QUARTER_HOUR_MS };

export async function userByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.email, email)))[0];
}

/** The user whose password this is, or null. Wrong guesses are counted, account or no account. */
export function checkPassword(
  { db, limits }: Services,
  ip: string,
  email: string,
  password: string,
): Promise<UserRow | null> {
  return limits.guess(GUESSES_FROM_ADDRESS, ip, () =>
    limits.guess(GUESSES_AT_ACCOUNT, email, async () => {
      const user = await userByEmail(db, email);
      return (await passwordMatches(password, user?.password_hash)) && user ? user : null;
    }),
  );
}

/** Locks the user. Hashing is slow, so a reset may have ended the password since it was checked. */
export async function holdCheckedUser(tx: Db, checked: UserRow): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, checked.id)).for('no key update');
  if (user?.password_hash !== checked.password_hash) throw wrongCredentials();
}

export function wrongCredentials(): ApiError {
  return new ApiError(401, 'wrong_credentials', 'Wrong email or password');
}

/** Sets or ends the password, and with it every link and every session but the one kept. */
export async function replacePassword(
  services: Services,
  tx: Db,
  userId: string,
  hash: string | null,
  keptSessionId?: string,
): Promise<void> {
  await tx.update(users).set({ password_hash: hash }).where(eq(users.id, userId));
  await tx.delete(links).where(and(eq(links.user_id, userId), ne(links.kind, 'confirm')));
  await endSessionsOf(services, tx, userId, keptSessionId);
  if (!keptSessionId) await tx.delete(pushTokens).where(eq(pushTokens.user_id, userId));
}

/** True when the address was not confirmed before. */
export async function markConfirmed(
  { clock, events }: Services,
  tx: Db,
  userId: string,
): Promise<boolean> {
  const confirmed = await tx
    .update(users)
    .set({ confirmed_at: clock.iso() })
    .where(and(eq(users.id, userId), isNull(users.confirmed_at)))
    .returning();
  if (confirmed.length > 0) events.publish(tx, accessChanged, { userId });
  return confirmed.length > 0;
}

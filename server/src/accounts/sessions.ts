// Starting, renewing and ending sessions.
import type { Session } from '@signage/core/accounts/api';
import { DAY_MS, planStatusAt } from '@signage/core/accounts/roles';
import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/db';
import { ApiError, only } from '../platform/errors';
import type { Services } from '../platform/services';
import { accessChanged } from './identities';
import { members, organizations, sessions } from './tables';
import { accessToken, readRefreshToken, refreshToken } from './tokens';

/** Counted from a session's last refresh. */
const SESSION_MS = 90 * DAY_MS;

/** Without `orgId`, it opens in the organisation that the user last worked in or joined. */
export async function startSession(
  services: Services,
  db: Db,
  userId: string,
  orgId?: string,
): Promise<Session> {
  const rows = await db
    .insert(sessions)
    .values({
      user_id: userId,
      org_id: orgId ?? (await usualOrganization(db, userId)),
      expires_at: services.clock.iso(SESSION_MS),
    })
    .returning();
  return tokensFor(services, db, only(rows));
}

async function usualOrganization(db: Db, userId: string): Promise<string | undefined> {
  const [usual] = await db
    .select({ id: members.org_id })
    .from(members)
    .leftJoin(
      sessions,
      and(eq(sessions.user_id, members.user_id), eq(sessions.org_id, members.org_id)),
    )
    .where(eq(members.user_id, userId))
    .orderBy(sql`${sessions.expires_at} desc nulls last`, desc(members.created_at))
    .limit(1);
  return usual?.id;
}

export async function moveSession(
  services: Services,
  db: Db,
  sessionId: string,
  orgId: string,
): Promise<Session> {
  const [session] = await db
    .update(sessions)
    .set({ org_id: orgId, expires_at: services.clock.iso(SESSION_MS) })
    .where(eq(sessions.id, sessionId))
    .returning();
  if (!session) throw sessionEnded();
  return tokensFor(services, db, session);
}

/**
 * Each refresh token is replaced on use. The one before the current one still works, and yields
 * the current one again, because its reply may have been lost. An older one is refused.
 */
export async function refreshSession(services: Services, token: string): Promise<Session> {
  const { db, clock } = services;
  const claims = readRefreshToken(services, token);
  if (!claims) throw sessionEnded();
  const next = claims.generation + 1;
  const [session] = await db
    .update(sessions)
    .set({ generation: next, expires_at: clock.iso(SESSION_MS) })
    .where(
      and(
        eq(sessions.id, claims.sessionId),
        sql`${sessions.generation} <= ${next}`,
        gt(sessions.expires_at, clock.iso()),
      ),
    )
    .returning();
  if (session) return tokensFor(services, db, session);
  // An old token has two holders, and nothing shows which of them is the user.
  await endSession(services, token);
  throw sessionEnded();
}

export async function endSession(services: Services, token: string): Promise<void> {
  const claims = readRefreshToken(services, token);
  if (!claims) return;
  await services.db.transaction(async (tx) => {
    const [ended] = await tx.delete(sessions).where(eq(sessions.id, claims.sessionId)).returning();
    if (ended) services.events.publish(tx, accessChanged, { userId: ended.user_id });
  });
}

export async function endSessionsOf(
  services: Services,
  db: Db,
  userId: string,
  exceptId?: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.user_id, userId), exceptId ? ne(sessions.id, exceptId) : undefined));
  services.events.publish(db, accessChanged, { userId });
}

async function tokensFor(
  services: Services,
  db: Db,
  session: typeof sessions.$inferSelect,
): Promise<Session> {
  const [joined] = session.org_id
    ? await db
        .select({ organization: organizations })
        .from(members)
        .innerJoin(organizations, eq(organizations.id, members.org_id))
        .where(and(eq(members.user_id, session.user_id), eq(members.org_id, session.org_id)))
    : [];
  const orgId = joined?.organization.id ?? null;
  return {
    access_token: accessToken(services, session.id, orgId),
    refresh_token: refreshToken(services, session.id, session.generation),
    user_id: session.user_id,
    organization_id: orgId,
    plan_status: joined ? planStatusAt(joined.organization, services.clock.now()) : null,
  };
}

function sessionEnded(): ApiError {
  return new ApiError(401, 'session_ended', 'You have been signed out. Sign in again');
}

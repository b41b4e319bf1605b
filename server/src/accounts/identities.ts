// Who an access token belongs to. Answers are kept in memory, so most requests cost no query.
import type { PlanStatus, Role } from '@signage/core/accounts/roles';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { unauthenticated } from '../platform/errors';
import { defineEvent } from '../platform/events/events';
import { perServer } from '../platform/services';
import { members, organizations, sessions } from './tables';
import { readAccessToken } from './tokens';

export type Identity = {
  userId: string;
  sessionId: string;
  membership: { orgId: string; role: Role; plan_status: PlanStatus; trial_ends_at: string } | null;
};

/** Publish it with every change to a session, a membership or a plan. */
export const accessChanged = defineEvent<{ userId?: string; orgId?: string }>('access-changed');

/** Bounds the harm of an event that is missed, or of a row that is edited by hand. */
const CACHE_MS = 5000;

export const identitiesOf = perServer((services) => {
  const { db, events, clock } = services;
  // Holding promises means that a look-up begun before a change is dropped with the rest.
  const cache = new LRUCache<string, Promise<Identity>>({ max: 10_000, ttl: CACHE_MS });
  events.on(accessChanged, () => cache.clear());
  events.onResync(() => cache.clear());

  const lookUp = db
    .select({
      userId: sessions.user_id,
      role: members.role,
      organization: organizations,
    })
    .from(sessions)
    .leftJoin(
      members,
      and(eq(members.user_id, sessions.user_id), eq(members.org_id, sql.placeholder('orgId'))),
    )
    .leftJoin(organizations, eq(organizations.id, members.org_id))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('identity');

  async function load(sessionId: string, orgId: string | null): Promise<Identity> {
    const [row] = await lookUp.execute({ sessionId, orgId });
    if (!row) throw unauthenticated();
    const { userId, role, organization } = row;
    const membership = role && organization && { ...organization, orgId: organization.id, role };
    return { userId, sessionId, membership };
  }

  function ofSession(sessionId: string, orgId: string | null): Promise<Identity> {
    const key = `${sessionId}${orgId}`;
    let identity = cache.get(key);
    if (!identity) {
      cache.set(key, (identity = load(sessionId, orgId)));
      identity.catch(() => cache.delete(key));
    }
    return identity;
  }

  async function ofToken(token: string): Promise<Identity> {
    const claims = readAccessToken(services, token);
    if (!claims || claims.expiresAt <= clock.now()) throw unauthenticated();
    return ofSession(claims.sessionId, claims.orgId);
  }

  return { ofToken, ofSession };
});

// The one place that checks token, organisation, role and plan. It runs before a body is read.
import {
  obstacleTo,
  planStatusAt,
  type MemberAccess,
  type PlanStatus,
  type Role,
} from '@signage/core/accounts/roles';
import type { Access } from '@signage/core/api/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { identitiesOf, type Identity } from '../../accounts/identities';
import { authenticateDevice, type Device } from '../../devices/authenticate';
import { ApiError, unauthenticated } from '../errors';
import type { Services } from '../services';

export type User = { userId: string; sessionId: string; orgId: string | null };
export type Member = User & { orgId: string; role: Role; plan: PlanStatus };

export type CallerOf<A extends Access> = A extends 'public'
  ? null
  : A extends 'device'
    ? Device
    : A extends 'user'
      ? User
      : Member;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route without it answers nobody. */
    access?: Access;
  }
  interface FastifyRequest {
    caller: CallerOf<Access>;
  }
}

export function guardRoutes(http: FastifyInstance, services: Services): void {
  const identities = identitiesOf(services);

  async function identify(request: FastifyRequest, access: Exclude<Access, 'public'>) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthenticated();
    if (access === 'device') return authenticateDevice(services, token);
    const identity = await identities.ofToken(token);
    if (access !== 'user') return asMember(identity, access, services.clock.now());
    const { userId, sessionId, membership } = identity;
    return { userId, sessionId, orgId: membership?.orgId ?? null };
  }

  http.decorateRequest('caller', null);
  http.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (!access) throw new ApiError(403, 'closed', 'This address is not open to anyone');
    request.caller = await identify(request, access);
  });
}

/** The caller of a route that was added without `mount`, with `config: { access }`. */
export function callerOf<A extends Access>(request: FastifyRequest, access: A): CallerOf<A> {
  if (request.routeOptions.config.access !== access) throw new Error(`This is no ${access} route`);
  return request.caller as CallerOf<A>;
}

export function asMember(identity: Identity, access: MemberAccess, now: number): Member {
  const { userId, sessionId, membership } = identity;
  if (!membership) {
    throw new ApiError(403, 'no_organization', 'You are no longer a member of this organisation');
  }
  const { orgId, role } = membership;
  const plan = planStatusAt(membership, now);
  const obstacle = obstacleTo(access, role, plan);
  if (obstacle === 'role') {
    const who = access === 'editor' ? 'an editor or an owner' : 'an owner';
    throw new ApiError(403, 'role_forbids', `Only ${who} can do this`);
  }
  if (obstacle === 'plan') {
    throw new ApiError(
      403,
      'plan_expired',
      'Your trial has ended, so this organisation is read-only. Its screens keep playing',
    );
  }
  return { userId, sessionId, orgId, role, plan };
}

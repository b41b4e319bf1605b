// A session's two tokens: dotted fields, and a signature over them.
import type { Services } from '../platform/services';

const ACCESS_MS = 15 * 60_000;

function seal({ keys }: Services, purpose: string, fields: (string | number)[]): string {
  const text = fields.join('.');
  return `${text}.${keys.sign(purpose, text)}`;
}

function unseal({ keys }: Services, purpose: string, token: string): string[] {
  const fields = token.split('.');
  const signature = fields.pop() ?? '';
  return keys.verify(purpose, fields.join('.'), signature) ? fields : [];
}

/** It names its organisation, so a request sent before a switch cannot land in the other one. */
export function accessToken(services: Services, sessionId: string, orgId: string | null): string {
  return seal(services, 'access', [sessionId, orgId ?? '', services.clock.now() + ACCESS_MS]);
}

export function readAccessToken(
  services: Services,
  token: string,
): { sessionId: string; orgId: string | null; expiresAt: number } | null {
  const [sessionId, orgId, expiresAt] = unseal(services, 'access', token);
  return sessionId ? { sessionId, orgId: orgId || null, expiresAt: Number(expiresAt) } : null;
}

export function refreshToken(services: Services, sessionId: string, generation: number): string {
  return seal(services, 'refresh', [sessionId, generation]);
}

export function readRefreshToken(
  services: Services,
  token: string,
): { sessionId: string; generation: number } | null {
  const [sessionId, generation] = unseal(services, 'refresh', token);
  return sessionId ? { sessionId, generation: Number(generation) } : null;
}

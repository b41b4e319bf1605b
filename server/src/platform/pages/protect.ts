// The security headers of a page.
import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyReply } from 'fastify';

export const OWN = ["'self'", 'blob:', 'data:'];

/** Helmet's defaults would force HTTPS, which a LAN does not have. */
export async function protect(
  scope: FastifyInstance,
  directives: Record<string, string[]> = {},
): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: OWN,
        scriptSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: [...OWN, 'ws:', 'wss:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'self'"],
        ...directives,
      },
    },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    originAgentCluster: false,
    xFrameOptions: false,
    // The origin only: addresses hold tokens, and video sites refuse a frame with no referrer.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

export function allowFraming(reply: FastifyReply): void {
  const policy = String(reply.getHeader('content-security-policy'));
  reply.header('content-security-policy', policy.replace(/frame-ancestors [^;]*;?/, ''));
}

// `/realtime`, the app's socket. Its first message is `{token}`, an access token.
// Features declare their own messages, such as `screens` and `alerts`, in their `api.ts`.

export type RealtimeMessage =
  | { type: 'ready' }
  /** Comes every `REALTIME_PING_MS`, so that a client can tell a dead connection from a quiet one. */
  | { type: 'ping' }
  /** Something was written under this first path segment, such as `playlists` or `me`. */
  | { type: 'changed'; resource: string }
  /** Messages may have been missed: refetch everything on show. */
  | { type: 'resync' };

export const REALTIME_PING_MS = 25_000;

/** Why the server closed a socket. */
export const SOCKET_CLOSE = {
  /** The token was refused: refresh it, then connect again. */
  unauthenticated: 4401,
  /** The user's role or membership changed: refetch `/me`, then connect again if still a member. */
  accessChanged: 4403,
} as const;

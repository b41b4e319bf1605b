// The mailed links that sign someone in, and so are handled before the tabs.
import type { Session } from '@signage/core/accounts/api';
import { forgetLink, pathOfLink } from '../navigation/incomingLink';
import { ApiError } from '../services/api/ApiError';
import { setSession } from '../services/session';

const KINDS = ['magic', 'reset', 'invite'] as const;

export type AccountLink = { kind: (typeof KINDS)[number]; token: string };

export function accountLinkOf(url: string | null): AccountLink | null {
  const [path, query] = pathOfLink(url ?? '').split('?');
  const kind = KINDS.find((candidate) => candidate === path?.replace(/\/$/, ''));
  return kind ? { kind, token: new URLSearchParams(query).get('token') ?? '' } : null;
}

export function enterByLink(session: Session): void {
  setSession(session);
  forgetLink();
}

/** The link has expired or was used, so trying again cannot help. */
export const isDeadLink = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'link_invalid';

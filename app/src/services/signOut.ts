// Signing out on purpose: tell the server if it can be reached, and leave nothing behind.
import { accountRoutes } from '@signage/core/accounts/api';
import { forgetLink } from '../navigation/incomingLink';
import { send } from './api/send';
import { setSession, useSession } from './session';

const PATIENCE_MS = 3000;
const farewells = new Set<() => Promise<unknown>>();

/** Runs a task at sign-out, while requests still work. Returns a function that withdraws it. */
export function beforeSignOut(task: () => Promise<unknown>): () => void {
  farewells.add(task);
  return () => void farewells.delete(task);
}

export async function signOut(): Promise<void> {
  await Promise.race([
    Promise.allSettled([...farewells].map((task) => task())),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  const { session } = useSession.getState();
  setSession(null);
  forgetLink();
  if (!session) return;
  const body = { refresh_token: session.refresh_token };
  await send(accountRoutes.logOut, { body }).catch(() => undefined);
}

import { accountRoutes } from '@signage/core/accounts/api';
import { call } from './api/client';
import { setSession } from './session';

/** The signed-in app starts afresh in the other organisation. */
export async function switchOrganization(id: string): Promise<void> {
  setSession(await call(accountRoutes.switchOrganization, { body: { organization_id: id } }));
}

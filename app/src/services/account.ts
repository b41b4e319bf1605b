// The signed-in user with their organisation and role, which the gate loads before any view.
import type { Me, Organization } from '@signage/core/accounts/api';
import type { Role } from '@signage/core/accounts/roles';
import { createContext, useContext } from 'react';

export type Account = Me & { organization: Organization; role: Role };

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount was called outside the signed-in app');
  return account;
}

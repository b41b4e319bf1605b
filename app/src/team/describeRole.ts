// How each role is shown wherever one is chosen or listed.
import type { Role } from '@signage/core/accounts/roles';
import { t } from '../services/i18n';

const ICONS = { owner: 'shield-account-outline', editor: 'pencil-outline', viewer: 'eye-outline' };

export function describeRole(role: Role): { label: string; hint: string; icon: string } {
  return { label: t(`team.role.${role}`), hint: t(`team.role.${role}Hint`), icon: ICONS[role] };
}

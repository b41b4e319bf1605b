// Leaving the open organisation. The gate then offers the user's others.
import { accountRoutes } from '@signage/core/accounts/api';
import { save } from '../services/api/hooks';
import { confirm } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';

export async function leaveOrganization(name: string): Promise<void> {
  const sure = await confirm({
    title: t('team.leave.title', { name }),
    message: t('team.leave.message'),
    confirmLabel: t('team.leave.confirm'),
    destructive: true,
  });
  if (sure) await save(accountRoutes.leaveOrganization, {}).catch(toast.error);
}

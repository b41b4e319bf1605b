// Copies an invitation's link, or shows it where the browser allows no copying.
import type { Invitation } from '@signage/core/team/api';
import * as Clipboard from 'expo-clipboard';
import { confirm } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';

export async function copyLink({ accept_url: url }: Invitation): Promise<void> {
  if (await Clipboard.setStringAsync(url)) return toast.success(t('team.invitation.copied'));
  await confirm({
    title: t('team.invitation.copyByHand'),
    message: url,
    confirmLabel: t('common.action.close'),
    cancelLabel: null,
  });
}

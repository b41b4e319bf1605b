// The address that alerts are posted to: set it, test it, copy its secret or remove it.
import { alertRoutes, webhookInput } from '@signage/core/alerts/api';
import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { EditRow } from '../components/EditControls';
import { save, useApiQuery } from '../services/api/hooks';
import { confirm, promptName, showActions } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { useTheme } from '../theme';

async function sendTest(): Promise<void> {
  const { last_error: reason } = await save(alertRoutes.testWebhook, {});
  if (reason) toast.error(t('alerts.webhook.failed', { reason }));
  else toast.success(t('alerts.webhook.tested'));
}

async function copySecret(secret: string): Promise<void> {
  await Clipboard.setStringAsync(secret);
  toast.success(t('alerts.webhook.copied'));
}

async function remove(): Promise<void> {
  const question = {
    title: t('alerts.webhook.removeAsk'),
    confirmLabel: t('common.action.remove'),
    destructive: true,
  };
  if (await confirm(question)) await save(alertRoutes.removeWebhook, {});
}

export function WebhookRow(): ReactElement {
  const { colors } = useTheme();
  const { guard, allowed } = useEditGuard('owner');
  const query = useApiQuery(alertRoutes.webhook, {});
  const { url, secret, last_error: reason } = query.data ?? {};

  const edit = guard(() =>
    promptName({
      title: t('alerts.webhook.title'),
      label: t('alerts.webhook.address'),
      initial: url ?? '',
      inputMode: 'url',
      schema: webhookInput.shape.url,
      onSubmit: (next) => save(alertRoutes.setWebhook, { body: { url: next } }),
    }),
  );
  const showOptions = (): void =>
    showActions(t('alerts.webhook.title'), [
      allowed && { label: t('alerts.webhook.test'), icon: 'send-outline', onPress: sendTest },
      { label: t('alerts.webhook.change'), icon: 'pencil-outline', onPress: edit },
      {
        label: t('alerts.webhook.copy'),
        hint: t('alerts.webhook.copyHint'),
        icon: 'key-outline',
        onPress: () => copySecret(secret ?? ''),
      },
      {
        label: t('common.action.remove'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: remove,
      },
    ]);

  const description = [
    url ?? t('alerts.webhook.hint'),
    reason && t('alerts.webhook.failed', { reason }),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <EditRow
      need="owner_any_plan"
      chevron
      disabled={!query.data}
      icon={reason ? 'alert-circle' : 'webhook'}
      iconColor={reason ? colors.error : undefined}
      title={t('alerts.webhook.title')}
      description={description}
      onPress={url ? showOptions : edit}
    />
  );
}

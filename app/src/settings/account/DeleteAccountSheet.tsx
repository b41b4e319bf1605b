// Says what deleting the account takes with it, and asks for the password.
import { accountRoutes } from '@signage/core/accounts/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../services/account';
import { call } from '../../services/api/client';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { setSession } from '../../services/session';
import { eraseMessagesOf } from '../../support/outbox';

type Props = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: Props): ReactElement {
  const { user, organizations } = useAccount();
  const form = useSchemaForm(accountRoutes.deleteAccount.body, { password: '' });
  const submit = form.submit(async (body) => {
    await call(accountRoutes.deleteAccount, { body });
    setSession(null);
    toast.success(t('settings.delete.done'));
    await eraseMessagesOf(user.id);
  });
  const owned = organizations.filter(({ role }) => role === 'owner').map(({ name }) => `“${name}”`);
  return (
    <FormSheet
      title={t('settings.delete.title')}
      form={form}
      action={{ label: t('settings.delete.submit'), destructive: true, onPress: submit }}
      onClose={onClose}>
      <Notice
        tone="warning"
        icon="alert-outline"
        text={[
          t('settings.delete.effect', { email: user.email }),
          ...(owned.length > 0
            ? [t('settings.delete.owned', { count: owned.length, names: owned.join(', ') })]
            : []),
        ].join('\n\n')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('accounts.password.label')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
    </FormSheet>
  );
}

// What users manage of their own: their address, their password and the account itself.
import { accountRoutes } from '@signage/core/accounts/api';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { EditRow } from '../../components/EditControls';
import { FoldingGroup } from '../../components/lists/FoldingGroup';
import { useAccount } from '../../services/account';
import { useApiMutation } from '../../services/api/hooks';
import { confirm } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PasswordSheet } from './PasswordSheet';

export function AccountGroup(): ReactElement {
  const { email, email_confirmed: confirmed, has_password: hasPassword } = useAccount().user;
  const [sheet, setSheet] = useState<'password' | 'delete'>();
  const close = (): void => setSheet(undefined);

  const sayMailed = (): void => toast.success(t('settings.account.mailed', { email }));
  const confirmation = useApiMutation(accountRoutes.requestConfirmation, sayMailed);
  const reset = useApiMutation(accountRoutes.requestReset, sayMailed);
  const mailReset = (): void =>
    reset.mutate({ body: { email, client: Platform.OS === 'web' ? 'web' : 'phone' } });
  const askForPassword = async (): Promise<void> => {
    const wanted = await confirm({
      title: t('settings.delete.needsPassword'),
      message: t('settings.delete.needsPasswordHint'),
      confirmLabel: t('accounts.reset.submit'),
    });
    if (wanted) mailReset();
  };

  return (
    <FoldingGroup icon="account-outline" title={t('settings.account.title')} description={email}>
      {!confirmed && (
        <EditRow
          need="member"
          icon="email-alert-outline"
          title={t('accounts.confirm.title')}
          description={t('settings.account.confirmHint')}
          disabled={confirmation.isPending}
          onPress={() => confirmation.mutate({})}
        />
      )}
      <EditRow
        need="member"
        icon="key-outline"
        title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
        description={hasPassword ? undefined : t('settings.password.setHint')}
        chevron={hasPassword}
        disabled={reset.isPending}
        onPress={hasPassword ? () => setSheet('password') : mailReset}
      />
      <EditRow
        need="member"
        destructive
        icon="trash-can-outline"
        title={t('settings.delete.title')}
        onPress={hasPassword ? () => setSheet('delete') : askForPassword}
      />
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </FoldingGroup>
  );
}

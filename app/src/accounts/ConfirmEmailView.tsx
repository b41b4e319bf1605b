// Confirms the user's address from its mailed link. The gate has had them sign in first.
import { accountRoutes } from '@signage/core/accounts/api';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Spinner } from '../components/Spinner';
import { useNav } from '../navigation/useNav';
import type { ViewProps } from '../navigation/views';
import { useAccount } from '../services/account';
import { save, useApiMutation } from '../services/api/hooks';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';

export function ConfirmEmailView({ route }: ViewProps<'ConfirmEmail'>): ReactElement {
  const nav = useNav();
  const { email, email_confirmed: confirmed } = useAccount().user;
  const token = route.params?.token ?? '';
  const { mutate, error } = useMutation({
    mutationFn: () => save(accountRoutes.confirmEmail, { body: { token } }),
  });
  const resend = useApiMutation(accountRoutes.requestConfirmation, () =>
    toast.success(t('accounts.confirm.resent', { email })),
  );
  useEffect(() => mutate(), [mutate, token]);
  return (
    <Page title={t('accounts.confirm.title')}>
      {confirmed ? (
        <EmptyState
          icon="email-check-outline"
          title={t('accounts.confirm.done')}
          hint={email}
          action={{ label: t('accounts.link.continue'), onPress: nav.goBack }}
        />
      ) : error ? (
        <EmptyState
          icon="email-alert-outline"
          title={t('accounts.confirm.failed')}
          hint={error.message}
          action={{ label: t('accounts.confirm.resend'), onPress: () => resend.mutate({}) }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

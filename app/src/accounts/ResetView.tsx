// Sets a new password from a mailed link.
import { accountRoutes } from '@signage/core/accounts/api';
import type { ReactElement } from 'react';
import { call } from '../services/api/client';
import { t } from '../services/i18n';
import { EntryFrame } from './EntryFrame';
import { LeaveLinkButton } from './LeaveLinkButton';
import { LinkPasswordForm } from './LinkPasswordForm';

type Props = { token: string };

export function ResetView({ token }: Props): ReactElement {
  return (
    <EntryFrame title={t('accounts.newPassword.title')} hint={t('accounts.newPassword.effect')}>
      <LinkPasswordForm
        isNew
        submitLabel={t('accounts.newPassword.submit')}
        send={(password) => call(accountRoutes.resetPassword, { body: { token, password } })}
      />
      <LeaveLinkButton />
    </EntryFrame>
  );
}

// Joins an organisation from an invitation's link.
import { teamRoutes } from '@signage/core/team/api';
import type { ReactElement } from 'react';
import { FormError } from '../components/forms/FormError';
import { NotLoaded } from '../components/NotLoaded';
import { call } from '../services/api/client';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { isDeadLink } from './accountLink';
import { EntryFrame } from './EntryFrame';
import { LeaveLinkButton } from './LeaveLinkButton';
import { LinkPasswordForm } from './LinkPasswordForm';

type Props = { token: string };

export function InviteView({ token }: Props): ReactElement {
  const query = useApiQuery(teamRoutes.previewInvitation, { body: { token } });
  const invitation = query.data;
  if (!invitation) {
    return (
      <EntryFrame title={t('accounts.invite.heading')}>
        {isDeadLink(query.error) ? (
          <FormError message={query.error?.message} />
        ) : (
          <NotLoaded query={query} />
        )}
        <LeaveLinkButton />
      </EntryFrame>
    );
  }
  const { email, role, organization_name: name, has_account: hasAccount } = invitation;
  return (
    <EntryFrame
      title={t('accounts.invite.title', { name })}
      hint={`${t(`accounts.invite.${role}`, { email })} ${t(hasAccount ? 'accounts.invite.existing' : 'accounts.invite.fresh')}`}>
      <LinkPasswordForm
        isNew={!hasAccount}
        submitLabel={t('accounts.invite.submit')}
        send={(password) => call(teamRoutes.acceptInvitation, { body: { token, password } })}
      />
      <LeaveLinkButton />
    </EntryFrame>
  );
}

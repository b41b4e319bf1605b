// For someone who left their organisation or was removed: open another, or start one.
import { accountRoutes, type Me } from '@signage/core/accounts/api';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { queryClient } from '../services/api/cache';
import { save, useApiMutation } from '../services/api/hooks';
import { promptName } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { setSession } from '../services/session';
import { signOut } from '../services/signOut';
import { EntryFrame } from './EntryFrame';

type Props = { me: Me };

export function NoOrganizationView({ me }: Props): ReactElement {
  const open = useApiMutation(accountRoutes.switchOrganization, setSession);
  // What was cached belongs to an organisation that they may no longer see.
  useEffect(
    () => queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' }),
    [],
  );
  const start = (): Promise<boolean> =>
    promptName({
      title: t('accounts.none.start'),
      confirmLabel: t('common.action.create'),
      onSubmit: async (name) =>
        setSession(await save(accountRoutes.createOrganization, { body: { name } })),
    });
  const hasOthers = me.organizations.length > 0;
  return (
    <EntryFrame
      title={t(hasOthers ? 'accounts.none.choose' : 'accounts.none.title')}
      hint={t(hasOthers ? 'accounts.none.chooseHint' : 'accounts.none.hint', {
        email: me.user.email,
      })}>
      {me.organizations.map(({ id, name }) => (
        <Button
          key={id}
          mode="tonal"
          label={name}
          disabled={open.isPending}
          onPress={() => open.mutate({ body: { organization_id: id } })}
        />
      ))}
      {!hasOthers && <Button label={t('accounts.none.start')} onPress={start} />}
      <Button mode="text" label={t('accounts.signOut')} onPress={signOut} />
    </EntryFrame>
  );
}

// Signs in with a mailed link. It asks first if that would replace someone's session.
import { accountRoutes } from '@signage/core/accounts/api';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { FormError } from '../components/forms/FormError';
import { call } from '../services/api/client';
import { t } from '../services/i18n';
import { useSession } from '../services/session';
import { enterByLink, isDeadLink } from './accountLink';
import { EntryFrame } from './EntryFrame';
import { LeaveLinkButton } from './LeaveLinkButton';

type Props = { token: string };

export function MagicLinkView({ token }: Props): ReactElement {
  const signedIn = useSession(({ session }) => session !== null);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => call(accountRoutes.verifyMagicLink, { body: { token } }),
    onSuccess: enterByLink,
  });
  useEffect(() => {
    if (!signedIn) mutate();
  }, [signedIn, mutate]);
  const dead = isDeadLink(error);
  return (
    <EntryFrame
      title={t('accounts.link.title')}
      hint={signedIn && !dead ? t('accounts.link.replaces') : undefined}>
      <FormError message={error?.message} />
      {!dead && (
        <Button
          label={t(error ? 'common.action.retry' : 'accounts.link.continue')}
          onPress={mutate}
          loading={isPending}
        />
      )}
      <LeaveLinkButton />
    </EntryFrame>
  );
}

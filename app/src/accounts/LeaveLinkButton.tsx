// The way out of a mailed link: back to Sign in, or to the app for someone already signed in.
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { forgetLink } from '../navigation/incomingLink';
import { t } from '../services/i18n';
import { useSession } from '../services/session';

export function LeaveLinkButton(): ReactElement {
  const signedIn = useSession(({ session }) => session !== null);
  return (
    <Button
      mode="text"
      label={t(signedIn ? 'accounts.link.stay' : 'accounts.link.toSignIn')}
      onPress={forgetLink}
    />
  );
}

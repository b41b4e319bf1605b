// Decides what is on show: a spinner, a mailed link, Sign in, or the app.
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Spinner } from '../components/Spinner';
import { useIncomingLink, watchLinks } from '../navigation/incomingLink';
import { queryClient } from '../services/api/cache';
import { storedCacheOptions } from '../services/api/storedCache';
import { watchConnection } from '../services/connection';
import { useServer } from '../services/server';
import { accountKey, useSession } from '../services/session';
import { accountLinkOf } from './accountLink';
import { InviteView } from './InviteView';
import { MagicLinkView } from './MagicLinkView';
import { ResetView } from './ResetView';
import { SignedIn } from './SignedIn';
import { SignInView } from './SignInView';

export function Gate(): ReactElement {
  const [started, setStarted] = useState(false);
  const address = useServer((server) => server.address);
  const account = useSession(accountKey);
  const link = accountLinkOf(useIncomingLink((incoming) => incoming.url));

  useEffect(() => {
    const startUp = [useServer.persist.rehydrate(), useSession.persist.rehydrate(), watchLinks()];
    void Promise.allSettled(startUp).then(() => setStarted(true));
  }, []);
  useEffect(() => (started && address ? watchConnection() : undefined), [started, address]);

  if (!started) return <Spinner />;
  if (link && address) {
    const LinkView = { magic: MagicLinkView, reset: ResetView, invite: InviteView }[link.kind];
    return (
      <QueryClientProvider client={queryClient}>
        <LinkView key={link.token} token={link.token} />
      </QueryClientProvider>
    );
  }
  if (!account) return <SignInView />;
  return (
    <PersistQueryClientProvider
      key={account}
      client={queryClient}
      persistOptions={storedCacheOptions(account, () => accountKey() === account)}>
      <SignedIn />
    </PersistQueryClientProvider>
  );
}

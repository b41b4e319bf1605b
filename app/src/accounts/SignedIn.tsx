// Loads the account, from the cache if need be, and runs the tabs with their background work.
import { accountRoutes } from '@signage/core/accounts/api';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { Button } from '../components/Button';
import { NotLoaded } from '../components/NotLoaded';
import { Spinner } from '../components/Spinner';
import { BACKGROUND, prefetchLists } from '../navigation/features';
import { MainTabs } from '../navigation/MainTabs';
import { AccountContext } from '../services/account';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useMessage } from '../services/realtime/messages';
import { openRealtime } from '../services/realtime/socket';
import { signOut } from '../services/signOut';
import { EntryFrame } from './EntryFrame';
import { NoOrganizationView } from './NoOrganizationView';

/** A trial ends by the clock, with no message to say so. */
const PLAN_CHECK_MS = 5 * 60_000;

export function SignedIn(): ReactElement {
  const restoring = useIsRestoring();
  const query = useApiQuery(
    accountRoutes.me,
    {},
    { alsoOn: ['organization'], pollMs: PLAN_CHECK_MS },
  );
  const me = query.data;
  const account = useMemo(
    () =>
      me?.organization && me.role ? { ...me, organization: me.organization, role: me.role } : null,
    [me],
  );
  const isMember = account !== null;
  useEffect(() => (isMember ? openRealtime() : undefined), [isMember]);
  useMessage('ready', prefetchLists);

  if (!me) {
    if (restoring || (query.isFetching && query.failureCount === 0)) return <Spinner />;
    return (
      <EntryFrame title={t('common.appName')}>
        <NotLoaded query={query} />
        <Button mode="text" label={t('accounts.signOut')} onPress={signOut} />
      </EntryFrame>
    );
  }
  if (!account) return <NoOrganizationView me={me} />;
  return (
    <AccountContext value={account}>
      <Portal.Host>
        <MainTabs />
        {BACKGROUND.map((Worker, index) => (
          <Worker key={index} />
        ))}
      </Portal.Host>
    </AccountContext>
  );
}

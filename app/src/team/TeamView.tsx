// The organisation's members and open invitations, for its owners.
import { teamRoutes } from '@signage/core/team/api';
import { useState, type ReactElement } from 'react';
import { EditFab } from '../components/EditControls';
import { EmptyState, noMatches } from '../components/EmptyState';
import { PagedList } from '../components/lists/PagedList';
import { SearchField } from '../components/lists/SearchField';
import { Page } from '../components/Page';
import { useAccount } from '../services/account';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { Invitations } from './Invitations';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';

export function TeamView(): ReactElement {
  const { role, organization } = useAccount();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(teamRoutes.members, { query: { q } }, { enabled: role === 'owner' });
  const [inviting, setInviting] = useState(false);
  const alone = !q && list.items?.length === 1;

  if (role !== 'owner') {
    return (
      <Page title={t('team.title')}>
        <EmptyState
          icon="account-lock-outline"
          title={t('team.ownersOnly')}
          hint={t('team.ownersOnlyHint')}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('team.title')}
      subtitle={organization.name}
      query={list}
      toolbar={<SearchField value={search} onChange={onSearch} />}
      fab={
        <EditFab need="owner" label={t('team.invite.open')} onPress={() => setInviting(true)} />
      }>
      <PagedList
        list={list}
        empty={{ ...noMatches(), title: t('team.noMatches') }}
        ListHeaderComponent={<Invitations search={q} />}
        {...(alone && {
          ListFooterComponent: (
            <EmptyState
              icon="account-multiple-plus-outline"
              title={t('team.alone')}
              hint={t('team.aloneHint')}
            />
          ),
        })}
        renderItem={({ item }) => <MemberRow member={item} />}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Page>
  );
}

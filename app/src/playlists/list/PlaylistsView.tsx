// The organisation's playlists.
import { playlistRoutes } from '@signage/core/playlists/api';
import type { ReactElement } from 'react';
import { EditFab } from '../../components/EditControls';
import { noMatches } from '../../components/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/lists/SearchField';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useNav } from '../../navigation/useNav';
import { useApiList } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { useSearch } from '../../services/useSearch';
import { NEW_PLAYLIST, useDrafts } from '../draft/store';
import { PLAYLIST_ICON } from '../playlistActions';
import { AUDIENCE_INPUTS } from '../editor/useEditor';
import { CARD_INPUTS } from '../useCards';
import { PlaylistCard } from './PlaylistCard';

export function PlaylistsView(): ReactElement {
  const nav = useNav();
  const { visible: edits } = useEditGuard();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(
    playlistRoutes.list,
    { query: { q } },
    { alsoOn: [...CARD_INPUTS, ...AUDIENCE_INPUTS] },
  );
  const unsaved = useDrafts(({ drafts }) => drafts[NEW_PLAYLIST]);
  const create = (): void => nav.push('PlaylistEditor');
  const empty = {
    icon: PLAYLIST_ICON,
    title: t('common.programme.playlist.empty'),
    hint: t(edits ? 'playlists.emptyHint' : 'playlists.emptyViewer'),
  };

  const toolbar = (
    <>
      <SearchField value={search} onChange={onSearch} />
      {unsaved && edits && (
        <Notice
          tone="neutral"
          icon="pencil-outline"
          text={t('playlists.draft.new', { count: unsaved.design.items.length })}
          action={{ label: t('playlists.draft.resume'), onPress: create }}
        />
      )}
    </>
  );
  return (
    <Page
      title={t('common.tab.Playlists')}
      query={list}
      toolbar={toolbar}
      fab={<EditFab label={t('playlists.new')} onPress={create} />}>
      <PagedList
        cards
        list={list}
        empty={q ? noMatches() : empty}
        renderItem={({ item }) => <PlaylistCard playlist={item} />}
      />
    </Page>
  );
}

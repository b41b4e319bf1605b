import { playlistRoutes } from '@signage/core/playlists/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { DraftKeeper } from './draft/DraftKeeper';
import { PlaylistEditorView } from './editor/PlaylistEditorView';
import { PlaylistsView } from './list/PlaylistsView';
import { VersionsView } from './versions/VersionsView';

declare module '../navigation/views' {
  interface ViewParams {
    Playlists: undefined;
    PlaylistEditor: { id?: string } | undefined;
    PlaylistVersions: { id: string };
  }
}

export const playlists: Feature = {
  tab: 'Playlists',
  views: {
    Playlists: { path: 'playlists', component: () => PlaylistsView },
    PlaylistEditor: { path: 'playlists/edit/:id?', component: () => PlaylistEditorView },
    PlaylistVersions: { path: 'playlists/versions/:id', component: () => VersionsView },
  },
  background: [DraftKeeper],
  prefetch: () => prefetchList(playlistRoutes.list, { query: {} }),
};

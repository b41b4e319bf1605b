import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Playlists: undefined;
    PlaylistEditor: { id?: string } | undefined;
  }
}

export const playlists: Feature = { tab: 'Playlists', views: {} };

import type { Feature } from '../navigation/views';

export const content: Feature = { tab: 'Playlists', views: {} };

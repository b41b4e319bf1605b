import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Media: undefined;
    AssetDetail: { id: string };
  }
}

export const media: Feature = { tab: 'Media', views: {} };

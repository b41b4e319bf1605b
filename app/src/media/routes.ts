import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { AssetDetailView } from './details/AssetDetailView';
import { LiveAssets } from './LiveAssets';
import { MediaView } from './MediaView';
import { UploadWorker } from './uploads/UploadWorker';

declare module '../navigation/views' {
  interface ViewParams {
    Media: { folder_id?: string } | undefined;
    AssetDetail: { id: string };
  }
}

export const media: Feature = {
  tab: 'Media',
  background: [UploadWorker, LiveAssets],
  prefetch: () =>
    Promise.all([
      prefetchList(folderRoutes.list, { query: { parent_id: 'root' } }),
      prefetchList(assetRoutes.list, { query: { folder_id: 'root', sort: 'newest' } }),
    ]),
  views: {
    Media: { path: 'media', component: () => MediaView },
    AssetDetail: { path: 'media/:id', component: () => AssetDetailView },
  },
};

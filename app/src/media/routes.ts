import type { Feature } from '../navigation/views';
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
  views: {
    Media: { path: 'media', component: () => MediaView },
    AssetDetail: { path: 'media/:id', component: () => AssetDetailView },
  },
};

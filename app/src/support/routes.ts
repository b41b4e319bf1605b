import { supportRoutes } from '@signage/core/support/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { OutboxWorker } from './OutboxWorker';
import { SupportView } from './SupportView';

declare module '../navigation/views' {
  interface ViewParams {
    Support: { screen_id?: string } | undefined;
  }
}

export const support: Feature = {
  tab: 'More',
  views: { Support: { path: 'support', component: () => SupportView } },
  background: [OutboxWorker],
  prefetch: () => prefetchList(supportRoutes.list, { query: {} }),
};

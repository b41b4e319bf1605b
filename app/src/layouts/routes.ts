import { layoutRoutes } from '@signage/core/layouts/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { LayoutsView } from './LayoutsView';
import { LayoutView } from './LayoutView';

declare module '../navigation/views' {
  interface ViewParams {
    Layouts: undefined;
    LayoutDesigner: { id?: string } | undefined;
  }
}

export const layouts: Feature = {
  tab: 'More',
  prefetch: () => prefetchList(layoutRoutes.list, { query: { q: undefined } }),
  views: {
    Layouts: { path: 'layouts', component: () => LayoutsView },
    LayoutDesigner: { path: 'layouts/design/:id?', component: () => LayoutView },
  },
};

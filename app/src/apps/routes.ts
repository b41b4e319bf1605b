import { appRoutes } from '@signage/core/apps/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { AppInstanceView } from './AppInstanceView';
import { AppsView } from './list/AppsView';
import { CatalogueView } from './list/CatalogueView';
import { NewAppView } from './NewAppView';

declare module '../navigation/views' {
  interface ViewParams {
    Apps: undefined;
    AppCatalogue: undefined;
    NewApp: { app_key: string };
    AppInstance: { id: string };
  }
}

export const apps: Feature = {
  tab: 'More',
  prefetch: () => prefetchList(appRoutes.list, { query: { q: undefined } }),
  views: {
    Apps: { path: 'apps', component: () => AppsView },
    AppCatalogue: { path: 'apps/new', component: () => CatalogueView },
    NewApp: { path: 'apps/new/:app_key', component: () => NewAppView },
    AppInstance: { path: 'apps/:id', component: () => AppInstanceView },
  },
};

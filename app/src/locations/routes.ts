import { locationRoutes } from '@signage/core/locations/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { LocationEditorView } from './LocationEditorView';
import { LocationsView } from './LocationsView';

declare module '../navigation/views' {
  interface ViewParams {
    Locations: undefined;
    LocationEditor: { id?: string } | undefined;
  }
}

export const locations: Feature = {
  tab: 'More',
  views: {
    Locations: { path: 'locations', component: () => LocationsView },
    LocationEditor: { path: 'locations/edit/:id?', component: () => LocationEditorView },
  },
  prefetch: () => prefetchList(locationRoutes.list, { query: {} }),
};

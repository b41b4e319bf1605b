import { screenRoutes, type ScreenFilter } from '@signage/core/screens/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { TagsView } from '../tags/TagsView';
import { ScreenDetailView } from './details/ScreenDetailView';
import { ScreensView } from './list/ScreensView';
import { LiveScreens } from './LiveScreens';
import { PairView } from './pairing/PairView';
import { ReplaceDeviceView } from './pairing/ReplaceDeviceView';

declare module '../navigation/views' {
  interface ViewParams {
    Screens: Omit<ScreenFilter, 'q'> | undefined;
    ScreenDetail: { id: string };
    PairScreen: { code?: string; location_id?: string } | undefined;
    ReplaceDevice: { id: string };
    Tags: undefined;
  }
}

export const screens: Feature = {
  tab: 'Screens',
  views: {
    Screens: { path: 'screens', component: () => ScreensView },
    ScreenDetail: { path: 'screens/:id', component: () => ScreenDetailView },
    PairScreen: { path: 'pair', component: () => PairView },
    ReplaceDevice: { path: 'screens/:id/pair', component: () => ReplaceDeviceView },
    Tags: { path: 'tags', component: () => TagsView },
  },
  background: [LiveScreens],
  prefetch: () => prefetchList(screenRoutes.list, { query: {} }),
};

import type { Feature } from '../navigation/views';
import { DashboardView } from './DashboardView';

declare module '../navigation/views' {
  interface ViewParams {
    Dashboard: { location_id?: string } | undefined;
  }
}

export const dashboard: Feature = {
  tab: 'Dashboard',
  views: { Dashboard: { path: '', component: () => DashboardView } },
};

import { alertRoutes } from '@signage/core/alerts/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { AlertsView } from './AlertsView';
import { NotificationsView } from './NotificationsView';
import { PushRelay } from './push/PushRelay';

declare module '../navigation/views' {
  interface ViewParams {
    Alerts: { screen_id?: string } | undefined;
    Notifications: undefined;
  }
}

export const alerts: Feature = {
  tab: 'Dashboard',
  views: {
    Alerts: { path: 'alerts', component: () => AlertsView },
    Notifications: { path: 'notifications', component: () => NotificationsView },
  },
  background: [PushRelay],
  prefetch: () => prefetchList(alertRoutes.list, { query: {} }),
};

import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Alerts: undefined;
  }
}

export const alerts: Feature = { tab: 'Dashboard', views: {} };

import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Dashboard: undefined;
  }
}

export const dashboard: Feature = { tab: 'Dashboard', views: {} };

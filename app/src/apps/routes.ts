import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Apps: undefined;
  }
}

export const apps: Feature = { tab: 'More', views: {} };

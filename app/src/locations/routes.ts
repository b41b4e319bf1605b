import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Locations: undefined;
  }
}

export const locations: Feature = { tab: 'More', views: {} };

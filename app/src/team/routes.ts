import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Team: undefined;
  }
}

export const team: Feature = { tab: 'More', views: {} };

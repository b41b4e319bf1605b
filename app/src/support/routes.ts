import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Support: { screen_id?: string } | undefined;
  }
}

export const support: Feature = { tab: 'More', views: {} };

import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Settings: undefined;
  }
}

export const settings: Feature = { tab: 'More', views: {} };

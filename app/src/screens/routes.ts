import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Screens: undefined;
    ScreenDetail: { id: string };
    PairScreen: { code?: string } | undefined;
  }
}

export const screens: Feature = { tab: 'Screens', views: {} };

import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Schedules: { screen_id?: string; location_id?: string; content_id?: string } | undefined;
    ScreenForecast: { screen_id: string };
    ShowNow: { screen_ids?: string[] } | undefined;
  }
}

export const schedules: Feature = { tab: 'More', views: {} };

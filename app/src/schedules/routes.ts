import { ruleRoutes } from '@signage/core/schedules/api';
import type { Feature } from '../navigation/views';
import { prefetchList } from '../services/api/hooks';
import { RuleView } from './form/RuleView';
import type { RuleParams } from './form/ruleValues';
import { ScreenForecastView } from './playing/ScreenForecastView';
import { SchedulesView } from './SchedulesView';
import { ShowNowView } from './takeovers/ShowNowView';

declare module '../navigation/views' {
  interface ViewParams {
    Schedules: { screen_id?: string; location_id?: string; content_id?: string } | undefined;
    ScheduleRule: RuleParams | undefined;
    ScreenForecast: { screen_id: string };
    ShowNow: { screen_ids?: string[] } | undefined;
  }
}

export const schedules: Feature = {
  tab: 'More',
  prefetch: () => prefetchList(ruleRoutes.list, { query: {} }),
  views: {
    Schedules: { path: 'schedules', component: () => SchedulesView },
    ScheduleRule: {
      path: 'schedules/rule/:id?',
      component: () => RuleView,
      parse: { weekday: Number },
    },
    ScreenForecast: { path: 'schedules/screen/:screen_id', component: () => ScreenForecastView },
    ShowNow: {
      path: 'show-now',
      component: () => ShowNowView,
      parse: { screen_ids: (value) => value.split(',') },
    },
  },
};

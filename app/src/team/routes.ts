import type { Feature } from '../navigation/views';
import { TeamView } from './TeamView';

declare module '../navigation/views' {
  interface ViewParams {
    Team: undefined;
  }
}

export const team: Feature = {
  tab: 'More',
  views: { Team: { path: 'team', component: () => TeamView } },
};

import type { Feature } from '../navigation/views';
import { SettingsView } from './SettingsView';

declare module '../navigation/views' {
  interface ViewParams {
    Settings: undefined;
  }
}

export const settings: Feature = {
  tab: 'More',
  views: { Settings: { path: 'settings', component: () => SettingsView } },
};

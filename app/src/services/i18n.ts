// Every string is a typed key, such as t('screens.title'). English ships.
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import accounts from '../../i18n/en/accounts.json';
import alerts from '../../i18n/en/alerts.json';
import apps from '../../i18n/en/apps.json';
import common from '../../i18n/en/common.json';
import content from '../../i18n/en/content.json';
import dashboard from '../../i18n/en/dashboard.json';
import layouts from '../../i18n/en/layouts.json';
import locations from '../../i18n/en/locations.json';
import media from '../../i18n/en/media.json';
import playlists from '../../i18n/en/playlists.json';
import schedules from '../../i18n/en/schedules.json';
import screens from '../../i18n/en/screens.json';
import settings from '../../i18n/en/settings.json';
import support from '../../i18n/en/support.json';
import tags from '../../i18n/en/tags.json';
import team from '../../i18n/en/team.json';

const en = {
  accounts,
  alerts,
  apps,
  common,
  content,
  dashboard,
  layouts,
  locations,
  media,
  playlists,
  schedules,
  screens,
  settings,
  support,
  tags,
  team,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text already.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;

// Every string is a typed key, such as t('screens.title'). English ships.
import i18next from 'i18next';
import en from '../../i18n/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text already.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;

import i18next from 'i18next';
import { resources } from '../../locales/index.js';

const texts = i18next.createInstance({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The text goes into JSON, never into HTML.
  interpolation: { escapeValue: false },
});
texts.init();

export const translate = (locale, key, params) => texts.t(key, { ...params, lng: locale });

/** `t(key, params)` for one language. */
export const translatorFor = (locale) => (key, params) => translate(locale, key, params);

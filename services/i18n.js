import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en/firstScreen';
import th from '../locales/th/firstScreen';
import { deviceLocale } from './deviceLocale';
import { setPageLanguage } from './webPage';

const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, th: { translation: th } },
  lng: deviceLocale.startsWith('th') ? 'th' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;

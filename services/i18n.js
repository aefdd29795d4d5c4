import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '../locales';
import { setPageLanguage } from './webPage';

const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);
i18n.use(initReactI18next).init({
  resources,
  lng: deviceLocale.startsWith('th') ? 'th' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;

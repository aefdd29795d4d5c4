import en from './en/index.js';
import th from './th/index.js';

export const LOCALES = ['th', 'en'];

/** In the shape that i18next takes. */
export const resources = { en: { translation: en }, th: { translation: th } };

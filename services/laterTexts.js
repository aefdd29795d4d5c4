import { LOCALES, resources } from '../locales';
import i18n from './i18n';

for (const locale of LOCALES)
  i18n.addResourceBundle(locale, 'translation', resources[locale].translation);

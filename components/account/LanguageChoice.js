import { useTranslation } from 'react-i18next';
import Segmented from '../ui/Segmented';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGES = [
  { value: 'th', label: 'ไทย' },
  { value: 'en', label: 'English' },
];

export default function LanguageChoice(props) {
  const { t, i18n } = useTranslation();
  return (
    <Segmented label={t('account.language')} options={LANGUAGES} value={i18n.language} {...props} />
  );
}

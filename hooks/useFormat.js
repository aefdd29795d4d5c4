import { useTranslation } from 'react-i18next';
import { formatFor } from '../services/format';

export default function useFormat() {
  return formatFor(useTranslation().i18n.language);
}

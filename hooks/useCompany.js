import { useTranslation } from 'react-i18next';
import { useGetCompanyQuery } from '../store/newsApi';

/** `{usualVolume, company}`, once loaded. */
export default function useCompany(symbol) {
  const { language } = useTranslation().i18n;
  return useGetCompanyQuery({ symbol, language }).currentData;
}

import { useTranslation } from 'react-i18next';
import { useGetCompanyQuery } from '../store/newsApi';
import useFreshOnNews from './useFreshOnNews';

/** `{usualVolume, company}`, once loaded. Given the market's `newsCount`, it keeps up with results. */
export default function useCompany(symbol, newsCount) {
  const { language } = useTranslation().i18n;
  return useFreshOnNews(useGetCompanyQuery({ symbol, language }), newsCount).currentData;
}

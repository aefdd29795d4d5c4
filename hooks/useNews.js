import { useTranslation } from 'react-i18next';
import { useGetNewsQuery } from '../store/newsApi';
import useLiveQuery from './useLiveQuery';

/** The newest page of news that passes `filter`, in the app's language. */
export default function useNews(filter) {
  const { language } = useTranslation().i18n;
  return useLiveQuery(useGetNewsQuery, { ...filter, language });
}

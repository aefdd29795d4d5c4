import { useTranslation } from 'react-i18next';
import { useGetNewsQuery } from '../store/newsApi';
import useFreshOnNews from './useFreshOnNews';

/** The newest page of news that passes `filter`, in the app's language. */
export default function useNews(filter, newsCount) {
  const { language } = useTranslation().i18n;
  return useFreshOnNews(useGetNewsQuery({ ...filter, language }), newsCount);
}

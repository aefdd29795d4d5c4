import { useTranslation } from 'react-i18next';
import Banner from './Banner';
import EmptyState from './EmptyState';
import Loading from './Loading';

/** Stands in for a query's content until there is some. */
export default function QueryState({ query, children }) {
  const { t } = useTranslation();
  const { data, currentData, error, refetch } = query;
  // After a failure, `data` may still be the answer to other arguments, which must not be shown.
  const shown = error ? currentData : data;
  if (shown !== undefined) {
    // Offline has a banner of its own.
    const outdated = error?.status >= 500 || error?.status === 429;
    return (
      <>
        <Banner text={outdated && t('connection.notUpdated')} />
        {children(shown)}
      </>
    );
  }
  if (!error) return <Loading />;
  const offline = error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.nothingSaved' : 'common.loadFailed')}
      text={error.message}
      action={t('common.retry')}
      onAction={refetch}
    />
  );
}

import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import useFormat from '../../hooks/useFormat';
import { useGetAdminActionsInfiniteQuery } from '../../store/adminApi';

export default function AdminLogScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetAdminActionsInfiniteQuery();
  const named = (name) => name ?? t('tournaments.deletedEntrant');

  const renderItem = ({ item: { action, details, adminName, userName, at } }) => (
    <Card>
      <AppText variant="strong">
        {t(`admin.actions.${action}`, {
          ...details,
          ranks: details.ranks?.join(' / '),
          user: named(userName),
        })}
      </AppText>
      <AppText variant="caption" tone="muted">
        {`${named(adminName)} · ${format.dateTime(at)}`}
      </AppText>
    </Card>
  );

  return (
    <Screen title={t('admin.log')} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={<EmptyState icon="history" title={t('admin.emptyLog')} />}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import StrategyCard from '../components/strategies/StrategyCard';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import useLiveQuery from '../hooks/useLiveQuery';
import { useGetStrategiesQuery } from '../store/strategiesApi';

export default function StrategiesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetStrategiesQuery);
  const openEditor = (id) => navigation.navigate('StrategyEditor', { id });

  return (
    <Screen
      title={t('strategies.title')}
      scroll={false}
      footer={
        <Button needsNetwork icon="plus" title={t('strategies.new')} onPress={() => openEditor()} />
      }
    >
      <PagedList
        query={query}
        gap={12}
        header={
          query.data?.items.length > 0 && (
            <AppText variant="caption" tone="muted">
              {t('strategies.intro')}
            </AppText>
          )
        }
        empty={
          <EmptyState
            icon="robot-outline"
            title={t('strategies.emptyTitle')}
            text={t('strategies.emptyText')}
          />
        }
        renderItem={({ item }) => (
          <StrategyCard strategy={item} onEdit={() => openEditor(item.id)} />
        )}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StrategyForm from '../components/strategies/StrategyForm';
import EmptyState from '../components/ui/EmptyState';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import { useGetStrategiesQuery } from '../store/strategiesApi';

export default function StrategyEditorScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useGetStrategiesQuery(undefined, { skip: !id });
  // Kept as the server first gave it, so that a refreshed list never takes the form away from under its owner.
  const [strategy, setStrategy] = useState();
  const found = query.data?.items.find((item) => item.id === id);
  if (found && !strategy && !query.isFetching) setStrategy(found);

  if (strategy || !id) return <StrategyForm strategy={strategy} />;
  return (
    <Screen title={t('strategies.edit')}>
      <QueryState query={query.isFetching ? { ...query, data: undefined } : query}>
        {() => <EmptyState icon="robot-outline" title={t('errors.strategyNotFound')} />}
      </QueryState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import PointRulesForm from '../../components/admin/PointRulesForm';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import { useGetPointRulesQuery } from '../../store/adminApi';

export default function AdminPointRulesScreen() {
  const { t } = useTranslation();
  const query = useGetPointRulesQuery();
  return (
    <Screen title={t('admin.pointRules')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(rules) => <PointRulesForm key={JSON.stringify(rules)} rules={rules} />}
      </QueryState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import FollowCard from '../components/copying/FollowCard';
import ProfitCard from '../components/copying/ProfitCard';
import EmptyState from '../components/ui/EmptyState';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import useLiveQuery from '../hooks/useLiveQuery';
import { MAX_FOLLOWS } from '../rules/copying/limits';
import { FOLLOW_POLL_MS, useGetFollowsQuery } from '../store/followsApi';

export default function FollowsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetFollowsQuery, undefined, FOLLOW_POLL_MS);
  const follows = itemsOf(query.data);
  const findMaster = {
    action: t('follows.findMaster'),
    onAction: () => navigation.navigate('Masters'),
  };

  return (
    <Screen title={t('follows.title')} scroll={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <FollowCard follow={item} />}
        header={
          follows.length > 0 && (
            <>
              <ProfitCard follows={follows} title={t('follows.totalProfit')} />
              <SectionTitle
                title={t('follows.count', { number: follows.length, max: MAX_FOLLOWS })}
                {...findMaster}
              />
            </>
          )
        }
        empty={
          <EmptyState
            icon="account-heart-outline"
            title={t('follows.empty')}
            text={t('follows.emptyText')}
            {...findMaster}
          />
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import LatestAlert from '../components/copying/LatestAlert';
import FirstFee from '../components/home/FirstFee';
import FirstSteps from '../components/home/FirstSteps';
import NavCard from '../components/home/NavCard';
import OpenOrders from '../components/home/OpenOrders';
import Positions from '../components/home/Positions';
import Shortcuts from '../components/home/Shortcuts';
import Banner from '../components/ui/Banner';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import useAnswerFromLaunch from '../hooks/useAnswerFromLaunch';
import useInPractice from '../hooks/useInPractice';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import { useGetOrdersQuery } from '../store/ordersApi';
import { useGetPointsTodayQuery } from '../store/pointsApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';

const OPEN_ORDERS = { status: 'unfilled', limit: 5 };

export default function HomeScreen() {
  const { t } = useTranslation();
  const { suspended } = useProfile();
  const inPractice = useInPractice();
  const portfolio = useLiveQuery(useGetPortfolioQuery, undefined, useAnswerFromLaunch());
  const orders = useLiveQuery(useGetOrdersQuery, OPEN_ORDERS);
  const points = useLiveQuery(useGetPointsTodayQuery, undefined, { skip: inPractice });
  const queries = inPractice ? [portfolio, orders] : [portfolio, orders, points];
  const refresh = () => Promise.all(queries.map((query) => query.refetch()));
  const hasTraded = portfolio.data?.fills > 0;

  return (
    <Screen glow onRefresh={refresh}>
      <Banner tone="down" text={suspended && t('account.suspended')} />
      <LatestAlert />
      <QueryState query={portfolio}>
        {(data) => (
          <>
            <NavCard portfolio={data} />
            <FirstFee portfolio={data} />
            <FirstSteps hasTraded={hasTraded} />
            {!inPractice && <Shortcuts pointsToday={points.data?.today} />}
            <Positions portfolio={data} />
            <OpenOrders query={orders} hasTraded={hasTraded} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

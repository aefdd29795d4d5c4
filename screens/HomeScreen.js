import { useTranslation } from 'react-i18next';
import LatestAlert from '../components/copying/LatestAlert';
import FirstSteps from '../components/home/FirstSteps';
import NavCard from '../components/home/NavCard';
import OpenOrders from '../components/home/OpenOrders';
import PositionRow from '../components/home/PositionRow';
import Shortcuts from '../components/home/Shortcuts';
import Banner from '../components/ui/Banner';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import { useGetOrdersQuery } from '../store/ordersApi';
import { useGetPointsTodayQuery } from '../store/pointsApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';

const OPEN_ORDERS = { status: 'unfilled', limit: 5 };

export default function HomeScreen() {
  const { t } = useTranslation();
  const { suspended } = useProfile();
  const portfolio = useLiveQuery(useGetPortfolioQuery, undefined, 2000);
  const orders = useLiveQuery(useGetOrdersQuery, OPEN_ORDERS, 4000);
  const points = useLiveQuery(useGetPointsTodayQuery, undefined, 30_000);
  const refresh = () => Promise.all([portfolio, orders, points].map((query) => query.refetch()));
  const positions = portfolio.data?.positions ?? [];
  const hasTraded = portfolio.data?.fills > 0;

  return (
    <Screen glow onRefresh={refresh}>
      <Banner tone="down" text={suspended && t('account.suspended')} />
      <LatestAlert />
      <QueryState query={portfolio}>
        {(data) => (
          <>
            <NavCard portfolio={data} />
            <FirstSteps hasTraded={hasTraded} />
            <Shortcuts pointsToday={points.data?.today} />
            {positions.length > 0 && (
              <SectionTitle title={t('home.positions')} hint={t('home.positionsHint')} />
            )}
            {positions.map((position) => (
              <PositionRow key={position.symbol} position={position} />
            ))}
            <OpenOrders query={orders} hasTraded={hasTraded} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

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
import { useGetPortfolioQuery } from '../store/portfolioApi';
import { useGetProfileQuery } from '../store/profileApi';

const OPEN_ORDERS = { status: 'unfilled', limit: 5 };

export default function HomeScreen() {
  const { t } = useTranslation();
  const { suspended, pointsToday } = useProfile();
  const inPractice = useInPractice();
  const fromLaunch = useAnswerFromLaunch();
  const portfolio = useLiveQuery(useGetPortfolioQuery, undefined, fromLaunch);
  const profile = useLiveQuery(useGetProfileQuery, undefined, fromLaunch);
  const skip = !(portfolio.data?.unfilled > 0);
  const orders = useLiveQuery(useGetOrdersQuery, OPEN_ORDERS, { skip });
  const queries = skip ? [portfolio, profile] : [portfolio, profile, orders];
  const refresh = () => Promise.all(queries.map((query) => query.refetch()));

  return (
    <Screen glow onRefresh={refresh}>
      <Banner tone="down" text={suspended && t('account.suspended')} />
      <LatestAlert />
      <QueryState query={portfolio}>
        {(data) => (
          <>
            <NavCard portfolio={data} />
            <FirstFee portfolio={data} />
            <FirstSteps portfolio={data} />
            {!inPractice && <Shortcuts pointsToday={pointsToday} />}
            <Positions portfolio={data} />
            <OpenOrders query={orders} portfolio={data} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FirstFee from '../components/home/FirstFee';
import ChartPanel from '../components/market/chart/ChartPanel';
import CompanyCard from '../components/market/CompanyCard';
import DayFacts from '../components/market/DayFacts';
import DepthBook from '../components/market/DepthBook';
import PositionCard from '../components/market/PositionCard';
import TickerHeadline from '../components/market/TickerHeadline';
import WatchButton from '../components/market/WatchButton';
import WhyItMoved from '../components/market/WhyItMoved';
import ShareNews from '../components/news/ShareNews';
import OrderRow from '../components/orders/OrderRow';
import PriceAlertButton from '../components/priceAlerts/PriceAlertButton';
import Spot from '../components/practice/Spot';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import Segmented from '../components/ui/Segmented';
import useLiveQuery from '../hooks/useLiveQuery';
import useNews from '../hooks/useNews';
import useOwnTrading from '../hooks/useOwnTrading';
import { normaliseSymbol, tickerOf } from '../rules/tickers';
import { useGetQuoteQuery } from '../store/marketApi';

const TABS = ['trading', 'company', 'news'];
// More than a year of one share's news, for the marks on its longest chart.
const MARKED_NEWS = 30;

function Ticker({ symbol, navigation }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetQuoteQuery, symbol);
  const { portfolio, position, orders, fills, refetch } = useOwnTrading(symbol);
  const news = useNews({ symbol, limit: MARKED_NEWS });
  const [tab, setTab] = useState(TABS[0]);
  const openTicket = (side, terms) =>
    navigation.navigate('OrderTicket', { symbol, side, ...terms });

  const actions = (
    <Row>
      {['buy', 'sell'].map((side) => (
        <Spot key={side} grow name={`ticker-${side}`}>
          <Button
            grow
            needsNetwork
            variant={side}
            title={t(`common.${side}`)}
            onPress={() => openTicket(side)}
          />
        </Spot>
      ))}
    </Row>
  );

  return (
    <Screen
      title={symbol}
      right={
        <Row gap={0}>
          <PriceAlertButton symbol={symbol} />
          <WatchButton symbol={symbol} />
        </Row>
      }
      footer={actions}
      onRefresh={() => Promise.all([query.refetch(), refetch()])}
    >
      <QueryState query={query}>
        {(quote) => (
          <>
            <TickerHeadline quote={quote} />
            <FirstFee portfolio={portfolio} />
            <ChartPanel
              avgCost={position?.avgCost}
              news={news.data?.items}
              {...{ quote, orders, fills }}
            />
            <WhyItMoved quote={quote} />
          </>
        )}
      </QueryState>
      {portfolio && <PositionCard symbol={symbol} position={position} nav={portfolio.nav} />}
      {orders.length > 0 && <SectionTitle title={t('ticker.unfilled')} />}
      {orders.map((order) => (
        <OrderRow
          key={order.id}
          order={order}
          quote={query.data}
          onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
        />
      ))}
      <Segmented
        label={symbol}
        options={TABS.map((value) => ({ value, label: t(`ticker.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'trading' && query.data && (
        <>
          <DepthBook
            quote={query.data}
            onPick={(side, limitPrice) => openTicket(side, { type: 'limit', limitPrice })}
          />
          <DayFacts quote={query.data} />
        </>
      )}
      {tab === 'company' && <CompanyCard symbol={symbol} />}
      {tab === 'news' && <ShareNews symbol={symbol} query={news} />}
    </Screen>
  );
}

export default function TickerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  // On the web the symbol comes from the address, so it may be anything.
  const symbol = normaliseSymbol(route.params.symbol);
  if (tickerOf(symbol)) return <Ticker key={symbol} symbol={symbol} navigation={navigation} />;
  return (
    <Screen title={symbol}>
      <EmptyState
        icon="magnify"
        title={t('ticker.unknown')}
        action={t('ticker.openMarket')}
        onAction={() => navigation.navigate('Market')}
      />
    </Screen>
  );
}

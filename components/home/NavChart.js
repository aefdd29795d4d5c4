import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import useMarketClock from '../../hooks/useMarketClock';
import { MINUTE } from '../../rules/calendar';
import { useGetPortfolioHistoryQuery } from '../../store/portfolioApi';
import LineChart from '../charts/LineChart';
import Banner from '../ui/Banner';
import Segmented from '../ui/Segmented';
import { navPoints } from './navPoints';

const RANGES = ['1W', '1M', '1Y'];

export default function NavChart({ portfolio }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useMarketClock(MINUTE);
  const [range, setRange] = useState('1W');
  const history = useLiveQuery(useGetPortfolioHistoryQuery, range);
  const days = (history.error ? history.currentData : history.data)?.items;
  const points = days ? navPoints(days, portfolio.nav, now) : [];
  const falling = points.length > 0 && portfolio.nav < points[0].y;
  // Until a first close there is only the starting cash, and a line from there says nothing.
  if (days?.length <= 2 && days[0].nav === portfolio.startCash) return null;
  return (
    <View>
      {!days && history.error ? (
        <Banner
          text={history.error.message}
          action={t('common.retry')}
          onAction={history.refetch}
        />
      ) : (
        <LineChart
          label={t('home.chart', { range: t(`home.ranges.${range}`) })}
          height={124}
          leastSpan={portfolio.nav / 100}
          series={[{ points, area: true, color: falling ? 'down' : 'teal' }]}
          formatY={(value) => format.number(value)}
        />
      )}
      <Segmented
        small
        label={t('home.range')}
        options={RANGES.map((value) => ({ value, label: t(`home.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </View>
  );
}

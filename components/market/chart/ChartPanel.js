import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../../hooks/useFormat';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { CHART_RANGES } from '../../../rules/market/candles';
import { CHART_POLL_MS, useGetCandlesQuery } from '../../../store/marketApi';
import { spacing } from '../../../styles/theme';
import AppText from '../../ui/AppText';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import QueryState from '../../ui/QueryState';
import Row from '../../ui/Row';
import Segmented from '../../ui/Segmented';
import { pricesOfOrder } from './chartLayout';
import { FILL_TONES } from './OwnMarks';
import PriceChart from './PriceChart';

const MOST_ORDER_LEVELS = 6;

function useLevels({ last }, avgCost, orders) {
  const { t } = useTranslation();
  const format = useFormat();
  const level = (key, price, tone) => ({
    text: t(key, { price: format.price(price) }),
    price,
    tone,
  });
  const waiting = orders.flatMap((order) =>
    pricesOfOrder(order).map((price) =>
      level(`priceChart.order.${order.side}`, price, FILL_TONES[order.side]),
    ),
  );
  const nearest = [...new Map(waiting.map((each) => [each.text, each])).values()]
    .sort((a, b) => Math.abs(a.price - last) - Math.abs(b.price - last))
    .slice(0, MOST_ORDER_LEVELS);
  return avgCost ? [level('priceChart.cost', avgCost, 'gold'), ...nearest] : nearest;
}

function FillLegend() {
  const { t } = useTranslation();
  return (
    <Row gap={2}>
      {Object.entries(FILL_TONES).map(([side, tone]) => (
        <Row key={side} gap={0}>
          <Icon name={side === 'buy' ? 'menu-up' : 'menu-down'} tone={tone} />
          <AppText variant="tiny" tone="muted">
            {t(`priceChart.fills.${side}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

/** The chart of a share or of the index, with the user's own cost, orders and fills on it. */
export default function ChartPanel({ quote, avgCost, orders = [], fills = [] }) {
  const { t } = useTranslation();
  const [range, setRange] = useState('1D');
  const [asCandles, setAsCandles] = useState(false);
  const query = useLiveQuery(useGetCandlesQuery, { symbol: quote.symbol, range }, CHART_POLL_MS);
  const levels = useLevels(quote, avgCost, orders);
  const ranges = Object.keys(CHART_RANGES).map((value) => ({
    value,
    label: t(`priceChart.ranges.${value}`),
  }));

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Segmented
          small
          label={t('priceChart.period')}
          options={ranges}
          value={range}
          style={styles.ranges}
          onChange={setRange}
        />
        <IconButton
          icon={asCandles ? 'chart-line' : 'chart-waterfall'}
          label={t(asCandles ? 'priceChart.showLine' : 'priceChart.showCandles')}
          tone="accent"
          onPress={() => setAsCandles(!asCandles)}
        />
      </Row>
      <View style={styles.chart}>
        <QueryState query={{ ...query, data: query.currentData }}>
          {(chart) =>
            chart.items.length === 0 ? (
              <EmptyState icon="chart-line" title={t('priceChart.empty')} />
            ) : (
              <PriceChart {...{ quote, chart, range, asCandles, levels, fills }} />
            )
          }
        </QueryState>
      </View>
      {fills.length > 0 && <FillLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  ranges: { flex: 1 },
  // As tall as a loaded chart, so the page stays put while another range loads.
  chart: { gap: spacing.xs, justifyContent: 'center', minHeight: 268 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useOffline from '../../../hooks/useOffline';
import { CHART_RANGES } from '../../../rules/market/candles';
import { tickerOf } from '../../../rules/tickers';
import { useGetCandlesQuery } from '../../../store/marketApi';
import { spacing } from '../../../styles/theme';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import EmptyState from '../../ui/EmptyState';
import Hint from '../../ui/Hint';
import IconButton from '../../ui/IconButton';
import QueryState from '../../ui/QueryState';
import Row from '../../ui/Row';
import Segmented from '../../ui/Segmented';
import Legend from './Legend';
import MoveOrderDialog from './MoveOrderDialog';
import PriceChart from './PriceChart';
import { STUDIES, studyName } from './studies';
import useLevels from './useLevels';

const NONE = [];

/**
 * The chart of a share or of the index, with its news and the user's own cost, orders and fills.
 * When `full` it fills its screen, and adds candles and studies.
 */
export default function ChartPanel({
  quote,
  avgCost,
  orders = NONE,
  fills = NONE,
  news = NONE,
  full,
  firstRange,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const ranges = Object.keys(CHART_RANGES);
  const [range, setRange] = useState(ranges.includes(firstRange) ? firstRange : '1D');
  const [asCandles, setAsCandles] = useState(Boolean(full));
  const [chosenStudies, setStudies] = useState(NONE);
  const [move, setMove] = useState(null);
  const { symbol } = quote;
  const query = useLiveQuery(useGetCandlesQuery, { symbol, range });
  const { levels, leftOut } = useLevels({ quote, range, avgCost, orders, most: full ? 10 : 5 });
  const toggle = (name) =>
    setStudies((old) =>
      old.includes(name) ? old.filter((other) => other !== name) : [...old, name],
    );

  return (
    <Card style={[styles.card, full && styles.fill]}>
      <Row gap={0}>
        <Segmented
          small
          label={t('chart.period')}
          options={ranges.map((value) => ({ value, label: t(`chart.ranges.${value}`) }))}
          value={range}
          style={styles.fill}
          onChange={setRange}
        />
        {full || !tickerOf(symbol) ? (
          <IconButton
            icon={asCandles ? 'chart-line' : 'chart-waterfall'}
            label={t(asCandles ? 'chart.showLine' : 'chart.showCandles')}
            tone="accent"
            onPress={() => setAsCandles(!asCandles)}
          />
        ) : (
          <IconButton
            icon="arrow-expand"
            label={t('chart.fullScreen')}
            tone="accent"
            onPress={() => navigation.navigate('Chart', { symbol, range })}
          />
        )}
      </Row>
      {full && (
        <Row wrap gap={6}>
          {Object.entries(STUDIES).map(([name, study]) => (
            <Chip
              key={name}
              label={studyName(study)}
              tone={study.tone}
              selected={chosenStudies.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
          <Hint title={t('chart.studies')} text={t('glossary.studies')} />
        </Row>
      )}
      <View style={[styles.chart, full && styles.fill]}>
        <QueryState query={{ ...query, data: query.currentData }}>
          {(chart) =>
            chart.items.length === 0 ? (
              <EmptyState icon="chart-line" title={t('chart.empty')} />
            ) : (
              <PriceChart
                key={range}
                onMoveLevel={offline ? undefined : setMove}
                {...{ quote, chart, range, full, asCandles, chosenStudies, levels, fills, news }}
              />
            )
          }
        </QueryState>
      </View>
      <Legend
        hasOrders={!offline && levels.some(({ order }) => order)}
        {...{ fills, news, leftOut }}
      />
      {move && <MoveOrderDialog {...{ move, quote }} onClose={() => setMove(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  fill: { flex: 1 },
  // As tall as a loaded chart, so the page stays put while another range loads.
  chart: { gap: spacing.xs, justifyContent: 'center', minHeight: 268 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../../hooks/useFormat';
import useWidth from '../../../hooks/useWidth';
import { mergeCandles } from '../../../rules/market/candles';
import { toneOf } from '../../../styles/theme';
import useCrosshair from '../../charts/useCrosshair';
import AppText from '../../ui/AppText';
import Change from '../../ui/Change';
import Row from '../../ui/Row';
import { placeFills, withLast } from './chartLayout';
import PricePlot, { placeCandles, PLOT_HEIGHT } from './PricePlot';

const MOST_CANDLES = 60;
const MOST_POINTS = 144;

function pricesText({ open, high, low, close }, format) {
  return {
    open: format.price(open),
    close: format.price(close),
    high: format.price(high),
    low: format.price(low),
  };
}

/** The figures of the touched candle, or of the whole chart when there is none. */
function Readout({ candle, heading }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View testID="chart-readout">
      <Row>
        <AppText variant="tiny" tone="dim" numberOfLines={1} style={styles.heading}>
          {heading}
        </AppText>
        <AppText numeric variant="tiny" tone="muted">
          {t('market.volumeShort', { volume: format.volume(candle.volume) })}
        </AppText>
        <Change variant="tiny" value={(candle.close / candle.open - 1) * 100} />
      </Row>
      <AppText numeric variant="tiny" tone="muted">
        {t('priceChart.ohlc', pricesText(candle, format))}
      </AppText>
    </View>
  );
}

export default function PriceChart({ quote, chart, range, asCandles, levels, fills }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const [touchX, touchHandlers] = useCrosshair();
  const live = withLast(chart.items, quote.last);
  const candles = mergeCandles(live, asCandles ? MOST_CANDLES : MOST_POINTS);
  const [whole] = mergeCandles(candles, 1);
  const under = Math.round(placeCandles(candles.length, width).invert(touchX));
  const touched = touchX === null ? null : Math.min(Math.max(under, 0), candles.length - 1);
  const formatMoment = chart.interval === '1d' ? format.date : format.dateTime;
  const label = t('priceChart.label', {
    symbol: quote.symbol,
    range: t(`priceChart.ranges.${range}`),
    ...pricesText(whole, format),
  });

  return (
    <>
      {touched === null ? (
        <Readout candle={whole} heading={t('priceChart.touchTip')} />
      ) : (
        <Readout candle={candles[touched]} heading={formatMoment(candles[touched].at)} />
      )}
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.area}
        onLayout={onLayout}
        {...touchHandlers}
      >
        {width > 0 && (
          <PricePlot
            tone={toneOf(whole.close - whole.open)}
            fills={placeFills(fills, candles, chart.interval)}
            formatTime={{ '1D': format.time, '1Y': format.date }[range] ?? format.day}
            {...{ candles, asCandles, levels, touched, width }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { height: PLOT_HEIGHT, userSelect: 'none' },
  heading: { flex: 1 },
});

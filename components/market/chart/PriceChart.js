import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../../hooks/useFormat';
import { mergeCandles } from '../../../rules/market/candles';
import { colors, radius, spacing, toneOf } from '../../../styles/theme';
import useCrosshair from '../../charts/useCrosshair';
import AppText from '../../ui/AppText';
import { layOut, placeEvents, PRICE_AXIS, withLast } from './chartLayout';
import { newsToneOf } from './EventMarks';
import LevelLines from './LevelLines';
import PricePlot from './PricePlot';
import Readout, { pricesText } from './Readout';
import { studiesOf } from './studies';
import usePanAndPinch from './usePanAndPinch';
import { clamp, fitted, WHOLE } from './viewport';
import ZoomButtons from './ZoomButtons';

const CLOSE_UP = { count: 60, back: 0 };

/** All that stays the same while the chart is panned or touched. */
function useSeries({
  quote: { symbol, last, prevClose },
  chart,
  range,
  chosenStudies,
  fills,
  news,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const candles = withLast(chart.items, last);
    const [whole] = mergeCandles(candles, 1);
    const prices = pricesText(whole, format);
    return {
      candles,
      whole,
      base: range === '1D' ? prevClose : (chart.earlier.at(-1) ?? whole.open),
      label: t('chart.label', { symbol, range: t(`chart.ranges.${range}`), ...prices }),
      studies: studiesOf(chosenStudies, candles, chart.earlier),
      fills: placeEvents(fills, candles, chart.interval),
      news: placeEvents(news, candles, chart.interval),
    };
  }, [symbol, last, prevClose, chart, range, chosenStudies, fills, news, t, format]);
}

/** In a page, a touch reads it. When `full` it fills its parent, and pans and zooms. */
export default function PriceChart({ full, asCandles, levels, onMoveLevel, ...source }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { candles, whole, base, label, studies, fills, news } = useSeries(source);
  const [size, setSize] = useState(null);
  const [wanted, setView] = useState(full ? CLOSE_UP : WHOLE);
  const total = candles.length;
  const view = fitted(wanted, total);
  const reading = useCrosshair();
  const moving = usePanAndPinch({
    view,
    total,
    width: size?.width - PRICE_AXIS,
    onChange: setView,
  });
  const [touchX, touchHandlers] = full ? moving : reading;

  const prices = levels.map(({ price }) => price);
  const withRsi = studies.some(({ indicator }) => indicator === 'rsi');
  const layout = size && layOut({ candles, view, prices, withRsi, ...size });
  const touched =
    layout && touchX !== null
      ? clamp(Math.round(layout.x.invert(touchX)), layout.from, layout.to - 1)
      : null;
  const story = news.find(({ index }) => index === touched);
  const formatMoment = source.chart.interval === '1d' ? format.date : format.dateTime;

  return (
    <>
      {touched === null ? (
        <Readout
          candle={whole}
          base={base}
          heading={t(full ? 'chart.moveTip' : 'chart.touchTip')}
        />
      ) : (
        <Readout
          candle={candles[touched]}
          base={candles[touched - 1]?.close ?? base}
          heading={formatMoment(candles[touched].at)}
        />
      )}
      <View
        style={full ? styles.full : styles.inPage}
        // A hidden screen measures 0 on the web.
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => width > 0 && setSize({ width, height })}
      >
        <View
          accessible
          role="img"
          aria-label={label}
          testID="price-chart"
          style={styles.plot}
          {...touchHandlers}
        >
          {layout && (
            <PricePlot
              tone={toneOf(whole.close - base)}
              formatTime={
                { LIVE: format.time, '1D': format.time, '1Y': format.date }[source.range] ??
                format.day
              }
              {...{ candles, layout, asCandles, studies, fills, news, touched }}
            />
          )}
        </View>
        {layout && <LevelLines {...{ levels, layout }} onMove={onMoveLevel} />}
        {story && (
          <AppText variant="tiny" tone={newsToneOf(story)} style={styles.story}>
            {story.headline}
          </AppText>
        )}
      </View>
      {full && <ZoomButtons total={total} onChange={setView} />}
    </>
  );
}

const styles = StyleSheet.create({
  inPage: { height: 230, touchAction: 'pan-y', userSelect: 'none' },
  full: { flex: 1, touchAction: 'none', userSelect: 'none' },
  plot: { flex: 1 },
  story: {
    backgroundColor: colors.raised,
    borderRadius: radius.sm,
    padding: spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
  },
});

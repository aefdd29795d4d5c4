import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import useFormat from '../../../hooks/useFormat';
import { colors } from '../../../styles/theme';
import ChartLabel from '../../charts/ChartLabel';
import { linearScale, niceTicks } from '../../charts/scales';
import SeriesPath from '../../charts/SeriesPath';
import { CandleBodies, VolumeBars } from './CandleShapes';
import { priceDomain, spreadLabels } from './chartLayout';
import { FillMarks, LevelLabels, LevelLines } from './OwnMarks';

export const PLOT_HEIGHT = 230;
const PRICE_AXIS = 50;
const PRICE_FLOOR = 172;
const VOLUME_FLOOR = 212;
const VOLUME_HEIGHT = 34;

/** Candles are evenly spaced, so hours when the market was closed take no room. */
export const placeCandles = (count, width) =>
  linearScale([-0.5, count - 0.5], [0, width - PRICE_AXIS]);

export default function PricePlot({
  candles,
  asCandles,
  tone,
  levels,
  fills,
  touched,
  width,
  formatTime,
}) {
  const format = useFormat();
  const right = width - PRICE_AXIS;
  const x = placeCandles(candles.length, width);
  const barWidth = Math.min(10, (right / candles.length) * 0.7);
  const [low, high] = priceDomain(
    candles,
    levels.map((level) => level.price),
  );
  const y = linearScale([low, high], [PRICE_FLOOR, 0]);
  const across = (price) => ({ x1: 0, x2: right, y1: y(price), y2: y(price) });
  const placedLevels = spreadLabels(
    levels.map((level) => ({
      ...level,
      y: y(level.price),
      beyond: Number(level.price > high) - Number(level.price < low),
    })),
    0,
    PRICE_FLOOR,
  );
  const points = candles.map((candle, index) => ({ x: index, y: candle.close }));
  const ticks = niceTicks(low, high, 4).filter((tick) => y(tick) > 6);
  const times = { start: 0, middle: Math.floor(candles.length / 2), end: candles.length - 1 };

  return (
    <View style={styles.inert}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {ticks.map((tick) => (
          <Fragment key={tick}>
            <Line {...across(tick)} stroke={colors.hairline} />
            <ChartLabel x={width} y={y(tick) + 4} anchor="end">
              {format.price(tick)}
            </ChartLabel>
          </Fragment>
        ))}
        {Object.entries(times).map(([anchor, index]) => (
          <ChartLabel key={anchor} x={x(index)} y={PLOT_HEIGHT - 3} anchor={anchor}>
            {formatTime(candles[index].at)}
          </ChartLabel>
        ))}
        <VolumeBars {...{ candles, x, barWidth }} floor={VOLUME_FLOOR} height={VOLUME_HEIGHT} />
        {asCandles ? (
          <CandleBodies {...{ candles, x, y, barWidth }} />
        ) : (
          <SeriesPath
            line={{ points, color: tone, area: true }}
            {...{ x, y }}
            floor={PRICE_FLOOR}
          />
        )}
        <LevelLines levels={placedLevels} right={right} />
        <FillMarks {...{ fills, x, y }} />
        {touched !== null && (
          <>
            <Line x1={x(touched)} x2={x(touched)} y1={0} y2={VOLUME_FLOOR} stroke={colors.dim} />
            <Line {...across(candles[touched].close)} stroke={colors.dim} />
            <Circle cx={x(touched)} cy={y(candles[touched].close)} r={4} fill={colors.text} />
          </>
        )}
      </Svg>
      <LevelLabels levels={placedLevels} />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

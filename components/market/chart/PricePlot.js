import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import useFormat from '../../../hooks/useFormat';
import { colors } from '../../../styles/theme';
import ChartLabel from '../../charts/ChartLabel';
import { niceTicks } from '../../charts/scales';
import SeriesPath from '../../charts/SeriesPath';
import { CandleBodies, VolumeBars } from './CandleShapes';
import { barsOf } from './chartLayout';
import { FillMarks, NewsMarks } from './EventMarks';
import StudyLines, { RsiGuides } from './StudyLines';

const NARROWEST_BAR = 4.5;
const TIME_LABEL_WIDTH = 70;

function Axes({ candles, layout, formatTime }) {
  const format = useFormat();
  const { width, height, right, from, to, domain, x, y } = layout;
  const end = Math.min(right, x(to - 1));
  const times = [
    { anchor: 'start', index: from, at: 0 },
    { anchor: 'end', index: to - 1, at: end },
    { anchor: 'middle', index: Math.round(x.invert(end / 2)), at: end / 2 },
  ].slice(0, Math.max(1, end / TIME_LABEL_WIDTH));
  const ticks = niceTicks(...domain, Math.round(layout.floor / 48)).filter((tick) => y(tick) > 6);
  return (
    <>
      <Path d={ticks.map((tick) => `M0 ${y(tick)}H${right}`).join('')} stroke={colors.hairline} />
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={width} y={Math.round(y(tick)) + 4} anchor="end">
          {format.price(tick)}
        </ChartLabel>
      ))}
      {times.map(({ anchor, index, at }) => (
        <ChartLabel key={anchor} x={at} y={height - 3} anchor={anchor}>
          {formatTime(candles[index].at)}
        </ChartLabel>
      ))}
    </>
  );
}

export default function PricePlot({
  candles,
  layout,
  asCandles,
  tone,
  studies,
  fills,
  news,
  touched,
  formatTime,
}) {
  const { width, height, right, bottom, floor, from, to, x, y } = layout;
  const candleWidth = x(1) - x(0);
  const size = Math.ceil(NARROWEST_BAR / candleWidth);
  const bars = {
    candles: barsOf(candles, from, to, size),
    x,
    barWidth: Math.min(14, candleWidth * size * 0.7),
  };
  const inView = ({ index }) => index >= from && index < to;
  const closes = () =>
    candles.slice(from, to).map(({ close }, step) => ({ x: from + step, y: close }));

  return (
    <View style={styles.inert}>
      <Svg width={width} height={height}>
        <Axes {...{ candles, layout, formatTime }} />
        {layout.volumePane.bottom < bottom && (
          <RsiGuides {...{ right, width }} {...layout.rsiPane} />
        )}
      </Svg>
      {/* A drawing of its own, so that a half-hidden candle stops short of the prices. */}
      <Svg width={right} height={height} style={styles.inert}>
        <VolumeBars {...bars} pane={layout.volumePane} />
        {asCandles ? (
          <CandleBodies {...bars} y={y} />
        ) : (
          <SeriesPath line={{ points: closes(), color: tone, area: true }} {...{ x, y, floor }} />
        )}
        <StudyLines {...{ studies, layout }} />
        <NewsMarks news={news.filter(inView)} {...{ x, floor }} />
        <FillMarks fills={fills.filter(inView)} {...{ x, y }} />
        {touched !== null && (
          <>
            <Line x1={x(touched)} x2={x(touched)} y2={bottom} stroke={colors.dim} />
            <Circle cx={x(touched)} cy={y(candles[touched].close)} r={4} fill={colors.text} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none', position: 'absolute' } });

import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import useFormat from '../../hooks/useFormat';
import useWidth from '../../hooks/useWidth';
import { colorOf, colors, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import ChartLabel from './ChartLabel';
import { extent, linearScale, nearest, niceTicks } from './scales';
import SeriesPath from './SeriesPath';
import useCrosshair from './useCrosshair';

const AXIS_HEIGHT = 20;
const DIGIT_WIDTH = 6.2;
const colorOfLine = (line) => colorOf(line.color ?? 'accent');

function Plot({ leastSpan, lines, markers, width, height, touchX, formatX, formatY }) {
  const points = lines.flatMap((line) => line.points);
  const domain = extent(
    [...points, ...markers].map((point) => point.y),
    0.1,
    leastSpan,
  );
  const ticks = niceTicks(...domain, 3);
  const right = width - 8 - DIGIT_WIDTH * Math.max(0, ...ticks.map((tick) => formatY(tick).length));
  const floor = height - AXIS_HEIGHT;
  const [start, end] = extent(points.map((point) => point.x));
  const x = linearScale([start, end], [3, right]);
  const y = linearScale(domain, [floor, 6]);
  const touched =
    touchX === null ? [] : lines.map((line) => nearest(line.points, x.invert(touchX)));
  const across = (value) => ({ x1: 0, x2: right, y1: y(value), y2: y(value) });
  const side = touchX > width / 2 ? { left: 0 } : { right: 0 };

  return (
    <View style={styles.inert}>
      <Svg width={width} height={height}>
        {ticks.map((tick) => (
          <Fragment key={tick}>
            <Line {...across(tick)} stroke={colors.hairline} />
            <ChartLabel x={width} y={y(tick) + 4} anchor="end">
              {formatY(tick)}
            </ChartLabel>
          </Fragment>
        ))}
        <ChartLabel x={0} y={height - 4}>
          {formatX(start)}
        </ChartLabel>
        <ChartLabel x={right} y={height - 4} anchor="end">
          {formatX(end)}
        </ChartLabel>
        {lines.map((line, index) => (
          <SeriesPath key={index} {...{ line, x, y, floor }} />
        ))}
        {markers.map((marker, index) => (
          <Fragment key={index}>
            <Line {...across(marker.y)} stroke={colorOfLine(marker)} strokeDasharray="3 4" />
            <Rect
              x={0}
              y={y(marker.y) - 17}
              width={(marker.label?.length ?? 0) * DIGIT_WIDTH}
              height={16}
              rx={4}
              fill={colors.card}
              opacity={0.85}
            />
            <ChartLabel x={2} y={y(marker.y) - 4} tone={colorOfLine(marker)}>
              {marker.label}
            </ChartLabel>
          </Fragment>
        ))}
        {touched.map((point, index) => (
          <Fragment key={index}>
            <Line x1={x(point.x)} x2={x(point.x)} y1={0} y2={floor} stroke={colors.dim} />
            <Circle cx={x(point.x)} cy={y(point.y)} r={5} fill={colorOfLine(lines[index])} />
          </Fragment>
        ))}
      </Svg>
      {touched.length > 0 && (
        <View style={[styles.readout, side]}>
          <AppText variant="tiny" tone="muted">
            {formatX(touched[0].x)}
          </AppText>
          {touched.map((point, index) => (
            <AppText key={index} numeric variant="label" tone={colorOfLine(lines[index])}>
              {formatY(point.y)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

export default function LineChart({
  series,
  markers = [],
  height = 180,
  formatX,
  formatY,
  label,
  leastSpan,
  legend = true,
}) {
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const [touchX, touchHandlers] = useCrosshair();
  const lines = series.filter((line) => line.points.length > 0);
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.area, { height }]}
        onLayout={onLayout}
        {...touchHandlers}
      >
        {width > 0 && lines.length > 0 && (
          <Plot
            formatX={formatX ?? format.day}
            formatY={formatY ?? format.price}
            {...{ lines, markers, width, height, touchX, leastSpan }}
          />
        )}
      </View>
      {legend && lines.length > 1 && (
        <Row wrap gap={spacing.md} style={styles.legend}>
          {lines.map((line, index) => (
            <Row key={index} gap={6}>
              <View style={[styles.swatch, { backgroundColor: colorOfLine(line) }]} />
              <AppText variant="tiny" tone="muted">
                {line.label}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { touchAction: 'pan-y', userSelect: 'none' },
  inert: { pointerEvents: 'none' },
  readout: {
    backgroundColor: colors.raised,
    borderRadius: 8,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    position: 'absolute',
  },
  legend: { marginTop: spacing.xs },
  swatch: { borderRadius: 2, height: 3, width: 14 },
});

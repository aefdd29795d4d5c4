import { Path } from 'react-native-svg';
import { colors } from '../../../styles/theme';

const fixed = (value) => Math.round(value * 10) / 10;

/** An upright bar, at least a point tall, as part of a path. */
const bar = (centre, width, top, bottom) =>
  `M${fixed(centre - width / 2)} ${fixed(top)}h${fixed(width)}v${fixed(Math.max(1, bottom - top))}h${fixed(-width)}z`;

/** All rising candles are one path and all falling ones another, so a chart is a few shapes. */
function ByDirection({ candles, shapeOf, opacity }) {
  const paths = { up: '', down: '' };
  for (const candle of candles)
    paths[candle.close >= candle.open ? 'up' : 'down'] += shapeOf(candle);
  return Object.entries(paths).map(
    ([tone, path]) =>
      path !== '' && <Path key={tone} d={path} fill={colors[tone]} opacity={opacity} />,
  );
}

export function CandleBodies({ candles, x, y, barWidth }) {
  const shapeOf = ({ open, high, low, close, index }) =>
    bar(x(index), 1, y(high), y(low)) +
    bar(x(index), barWidth, y(Math.max(open, close)), y(Math.min(open, close)));
  return <ByDirection candles={candles} shapeOf={shapeOf} />;
}

export function VolumeBars({ candles, x, barWidth, pane: { top, bottom } }) {
  // The opening's volume would flatten every other bar, so the tallest are cut off.
  const volumes = candles.map((candle) => candle.volume).sort((a, b) => b - a);
  const full =
    Math.min(volumes[0], 1.5 * volumes[Math.floor(volumes.length / 20)] || Infinity) || 1;
  const shapeOf = ({ volume, index }) =>
    bar(x(index), barWidth, bottom - Math.min(1, volume / full) * (bottom - top), bottom);
  return <ByDirection candles={candles} shapeOf={shapeOf} opacity={0.45} />;
}

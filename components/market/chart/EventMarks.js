import { Circle, Path } from 'react-native-svg';
import { colorOf, colors } from '../../../styles/theme';

export const FILL_TONES = { buy: 'teal', sell: 'link' };
export const newsToneOf = ({ tone }) => ({ good: 'up', bad: 'down' })[tone] ?? 'gold';

/** A triangle whose tip is on the fill's price: under it for a buy, over it for a sell. */
export function FillMarks({ fills, x, y }) {
  return fills.map(({ id, side, index, price }) => (
    <Path
      key={id}
      d={`M${x(index)} ${y(price)}l6 ${side === 'buy' ? 10 : -10}h-12z`}
      fill={colorOf(FILL_TONES[side])}
      stroke={colors.card}
      testID={`fill-${side}`}
    />
  ));
}

/** A dot under each news item's candle. A rumour's is hollow. */
export function NewsMarks({ news, x, floor }) {
  return news.map((item) => (
    <Circle
      key={item.id}
      cx={x(item.index)}
      cy={floor}
      r={3.5}
      fill={item.kind === 'rumour' ? colors.card : colorOf(newsToneOf(item))}
      stroke={colorOf(newsToneOf(item))}
      strokeWidth={1.5}
      testID="news-mark"
    />
  ));
}

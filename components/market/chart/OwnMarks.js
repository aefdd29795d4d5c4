import { StyleSheet } from 'react-native';
import { Line, Path } from 'react-native-svg';
import { colorOf, colors } from '../../../styles/theme';
import AppText from '../../ui/AppText';
import { LABEL_HEIGHT } from './chartLayout';

// The user's own cost, orders and fills.

export const FILL_TONES = { buy: 'teal', sell: 'link' };

export function LevelLines({ levels, right }) {
  return levels
    .filter((level) => !level.beyond)
    .map(({ text, y, tone }) => (
      <Line
        key={text}
        x1={0}
        x2={right}
        y1={y}
        y2={y}
        stroke={colorOf(tone)}
        strokeDasharray="4 4"
      />
    ));
}

/** A level that lies off the chart keeps its label at the edge, with an arrow. */
export function LevelLabels({ levels }) {
  return levels.map(({ text, beyond, labelY, tone }) => (
    <AppText key={text} numeric variant="tiny" tone={tone} style={[styles.label, { top: labelY }]}>
      {beyond ? `${text} ${beyond > 0 ? '↑' : '↓'}` : text}
    </AppText>
  ));
}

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

const styles = StyleSheet.create({
  label: {
    backgroundColor: colors.raised,
    borderRadius: 4,
    left: 0,
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: 4,
    position: 'absolute',
  },
});

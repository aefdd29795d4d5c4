import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../styles/theme';

// Bangkok at dusk, with candlesticks for towers. Each sky is [top left, bottom right].
const SKIES = {
  violet: ['#1E1650', '#7052F5'],
  teal: ['#0B2A3A', '#0F8F86'],
  rose: ['#2E1240', '#C2296E'],
  amber: ['#30182E', '#D9640F'],
};
const TEMPLE =
  'M150 100v-9h8l5-9l3-14l3 14l5 9h5l4-13l4-8l3-24l2-13l2 13l3 24l4 8l4 13h5l5-9l3-14l3 14l5 9h8v9z';
const CANDLES = [
  [240, 70, 22],
  [256, 58, 26],
  [272, 64, 16],
  [288, 46, 30],
  [304, 52, 18],
  [320, 32, 34],
  [336, 18, 36],
]
  .map(([x, top, height]) => `M${x} ${top}h4v-7h2v7h4v${height}h-4v7h-2v-7h-4z`)
  .join('');
const STARS = [
  [172, 16],
  [214, 28],
  [238, 12],
  [352, 70],
];

/** Fills its parent, behind the parent's text. The left half stays dark enough to write on. */
export default memo(function BannerArt({ sky = 'violet' }) {
  const gradient = useId();
  const [from, to] = SKIES[sky];
  return (
    <View aria-hidden style={styles.art}>
      <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="xMaxYMax slice">
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0.6">
            <Stop offset="0.3" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={100} fill={`url(#${gradient})`} />
        <Circle cx={298} cy={26} r={22} fill={colors.gold} opacity={0.16} />
        <Circle cx={298} cy={26} r={12} fill={colors.gold} />
        <Path d={TEMPLE} fill={colors.ground} opacity={0.45} />
        <G fill={colors.text} opacity={0.4}>
          <Path d={CANDLES} />
          {STARS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={1.2} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  art: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
});

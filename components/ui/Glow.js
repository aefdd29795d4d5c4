import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useId } from 'react';
import { colors } from '../../styles/theme';

const GLOWS = [
  { color: colors.violet, opacity: 0.3, cx: '92%', cy: '14%', r: 230 },
  { color: colors.link, opacity: 0.12, cx: '0%', cy: '62%', r: 200 },
];

export default function Glow() {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${id}${index}`}>
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color, cx, cy, r }, index) => (
          <Circle key={color} cx={cx} cy={cy} r={r} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ behind: { pointerEvents: 'none' } });

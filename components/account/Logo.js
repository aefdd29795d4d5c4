import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO } from '../../constants/logo';
import { colors } from '../../styles/theme';

export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.violetFill} />
      {LOGO.lines.map(({ path, color }) => (
        <Path key={path} d={path} stroke={colors[color]} {...LOGO.stroke} />
      ))}
      <Circle {...LOGO.dot} fill={colors.gold} />
    </Svg>
  );
}

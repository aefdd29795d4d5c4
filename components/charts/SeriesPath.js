import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colorOf } from '../../styles/theme';
import { linePath } from './scales';

export default function SeriesPath({ line, x, y, floor }) {
  const gradient = useId();
  const color = colorOf(line.color ?? 'accent');
  const placed = line.points.map((point) => [x(point.x), y(point.y)]);
  const [lastX, lastY] = placed[placed.length - 1];
  const path = linePath(placed);
  return (
    <>
      {line.area && (
        <>
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.28} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${path}V${floor}H${placed[0][0]}Z`} fill={`url(#${gradient})`} />
        </>
      )}
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeDasharray={line.dashed ? '4 4' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={line.dashed ? 1.5 : 2}
      />
      {!line.dashed && <Circle cx={lastX} cy={lastY} r={3} fill={color} />}
    </>
  );
}

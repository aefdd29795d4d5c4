import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colorOf, toneOf } from '../../styles/theme';
import { extent, linearScale, linePath } from './scales';

function Sparkline({ values, width = 64, height = 28, tone }) {
  if (!values || values.length < 2) return <View style={{ width, height }} />;
  const x = linearScale([0, values.length - 1], [1, width - 1]);
  const y = linearScale(extent(values), [height - 2, 2]);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={linePath(values.map((value, index) => [x(index), y(value)]))}
        fill="none"
        stroke={colorOf(tone ?? toneOf(values[values.length - 1] - values[0]))}
        strokeLinejoin="round"
        strokeWidth={1.5}
      />
    </Svg>
  );
}

export default memo(Sparkline);

import { memo } from 'react';
import { Text } from 'react-native-svg';
import { fontFor } from '../../styles/fontFor';
import { colorOf } from '../../styles/theme';

/** A small figure inside a chart's SVG. */
export default memo(function ChartLabel({ tone = 'dim', anchor = 'start', ...props }) {
  return (
    <Text
      fill={colorOf(tone)}
      fontFamily={fontFor('', 'medium', true)}
      fontSize={11}
      textAnchor={anchor}
      {...props}
    />
  );
});

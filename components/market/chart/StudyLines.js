import { Fragment, memo } from 'react';
import { Line, Path } from 'react-native-svg';
import { colorOf, colors } from '../../../styles/theme';
import ChartLabel from '../../charts/ChartLabel';
import { linearScale, linePath } from '../../charts/scales';

const RSI_GUIDES = [30, 70];

const rsiScale = ({ top, bottom }) => linearScale([0, 100], [bottom, top]);

export const RsiGuides = memo(function RsiGuides({ right, width, ...pane }) {
  const y = rsiScale(pane);
  return RSI_GUIDES.map((level) => (
    <Fragment key={level}>
      <Line x2={right} y1={y(level)} y2={y(level)} stroke={colors.outline} />
      <ChartLabel x={width} y={y(level) + 4} anchor="end">
        {`RSI ${level}`}
      </ChartLabel>
    </Fragment>
  ));
});

export default function StudyLines({ studies, layout }) {
  const { from, to, x } = layout;
  return studies.map(({ indicator, tone, values }) => {
    const y = indicator === 'rsi' ? rsiScale(layout.rsiPane) : layout.y;
    const points = values
      .slice(from, to)
      .flatMap((value, step) => (value === null ? [] : [[x(from + step), y(value)]]));
    return (
      <Path
        key={indicator}
        d={linePath(points)}
        fill="none"
        stroke={colorOf(tone)}
        strokeWidth={1.25}
        testID={`study-${indicator}`}
      />
    );
  });
}

import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import LineChart from '../charts/LineChart';
import Card from '../ui/Card';
import PeriodChoice from './PeriodChoice';

/** Lines of percent gained, each `{name, points}` and its look, with the choice of period. */
export default function GainChart({ lines, period, onPeriod }) {
  const { t } = useTranslation();
  const format = useFormat();
  const series = lines.map(({ name, ...line }) => ({
    ...line,
    label: `${name} ${format.signedPercent(line.points.at(-1)?.y)}`,
  }));
  return (
    <Card>
      <LineChart
        label={t('masterProfile.chart')}
        series={series}
        formatY={(gain) => format.signedPercent(gain, 1)}
        formatX={period === '1Y' ? format.date : format.day}
      />
      <PeriodChoice value={period} onChange={onPeriod} />
    </Card>
  );
}

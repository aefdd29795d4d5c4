import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { lastDays } from '../../rules/masters/record';
import { growth, toPercent } from '../../rules/statistics/returns';
import LineChart from '../charts/LineChart';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';
import Segmented from '../ui/Segmented';

const RANGE_DAYS = { month: 30, quarter: 90, year: 365 };

/** One field of the history as percent gained since the range began, so that two lines compare. */
function gainsOf(history, field) {
  const known = history.filter((point) => point[field] !== null);
  return known.map((point) => ({
    x: Date.parse(point.date),
    y: toPercent(growth(known[0][field], point[field])),
  }));
}

export default function PerformanceChart({ master }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [range, setRange] = useState('quarter');
  const history = lastDays(master.navHistory, new Date(master.at), RANGE_DAYS[range]);

  function lineOf(field, look) {
    const points = gainsOf(history, field);
    const label = `${t(`masterProfile.${field}`)} ${format.signedPercent(points.at(-1).y)}`;
    return { points, label, ...look };
  }

  return (
    <>
      <SectionTitle title={t('masterProfile.chart')} />
      <Card>
        <LineChart
          label={t('masterProfile.chart')}
          series={[
            lineOf('nav', { color: 'accent', area: true }),
            lineOf('index', { color: 'dim', dashed: true }),
          ]}
          formatY={(gain) => format.signedPercent(gain, 1)}
          formatX={format.day}
        />
        <Segmented
          small
          label={t('masterProfile.chartRange')}
          options={Object.keys(RANGE_DAYS).map((value) => ({
            value,
            label: t(`masterProfile.range.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      </Card>
    </>
  );
}

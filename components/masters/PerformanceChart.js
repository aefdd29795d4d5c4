import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_DAYS, USUAL_PERIOD, lastDays } from '../../rules/masters/periods';
import SectionTitle from '../ui/SectionTitle';
import GainChart from './GainChart';
import { INDEX_LOOK, gainPoints } from './gainLines';

/** Anyone's NAV against the index. `history` is `[{date, nav, index}]`, and ends at `at`. */
export default function PerformanceChart({ history, at }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(USUAL_PERIOD);
  const shown = lastDays(history, new Date(at), PERIOD_DAYS[period]);
  const lineOf = (field) => ({
    name: t(`masterProfile.${field}`),
    points: gainPoints(shown, field),
  });

  return (
    <>
      <SectionTitle title={t('masterProfile.chart')} />
      <GainChart
        lines={[
          { ...lineOf('nav'), color: 'accent', area: true },
          { ...lineOf('index'), ...INDEX_LOOK },
        ]}
        period={period}
        onPeriod={setPeriod}
      />
    </>
  );
}

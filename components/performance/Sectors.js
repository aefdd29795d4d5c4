import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { sectorOf } from '../market/tickerText';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import ProgressBar from '../ui/ProgressBar';
import SectionTitle from '../ui/SectionTitle';
import Stack from '../ui/Stack';

export default function Sectors({ sectors, cashPct }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = [
    ...sectors.map((sector) => ({ ...sector, name: sectorOf(sector, format.language) })),
    { name: t('performance.cash'), weightPct: cashPct, tone: 'dim' },
  ];

  return (
    <>
      <SectionTitle title={t('performance.bySector')} />
      <Card>
        {rows.map(({ name, weightPct, tone }) => (
          <Stack key={name} gap={2}>
            <KeyValue label={name} value={format.percent(weightPct, 1)} />
            <ProgressBar value={weightPct / 100} tone={tone} />
          </Stack>
        ))}
      </Card>
    </>
  );
}

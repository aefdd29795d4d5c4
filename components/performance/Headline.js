import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Divider from '../ui/Divider';
import Figures from '../ui/Figures';
import Stack from '../ui/Stack';

/** How the user did, beside what the index did in the same time. */
export default function Headline({ results: { since, profit, returnPct, indexReturnPct } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lead = returnPct - indexReturnPct;

  return (
    <Card lead testID="performance-headline">
      <Stack gap={0}>
        <AppText variant="caption" tone="muted" align="center">
          {t('performance.since', { date: format.date(since) })}
        </AppText>
        <Change value={profit} kind="baht" variant="display" align="center" />
      </Stack>
      <Divider />
      <Figures
        items={[
          { label: t('performance.you'), value: format.signedPercent(returnPct) },
          { label: t('performance.index'), value: format.signedPercent(indexReturnPct) },
          {
            label: t(lead < 0 ? 'performance.behind' : 'performance.ahead'),
            value: format.percent(Math.abs(lead)),
            tone: toneOf(lead),
          },
        ]}
      />
    </Card>
  );
}

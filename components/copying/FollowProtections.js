import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import ProgressBar from '../ui/ProgressBar';
import Stack from '../ui/Stack';

function Meter({ label, used, limit, tone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = { used: format.bahtShort(Math.round(used)), limit: format.bahtShort(limit) };
  return (
    <Stack gap={6}>
      <KeyValue label={label} value={t('follows.usedOf', figures)} />
      <ProgressBar value={Math.min(1, used / limit)} tone={tone} label={label} />
    </Stack>
  );
}

/** The limits that are set, and how much room each has left. */
export default function FollowProtections({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lossLimitThb, budgetThb, maxPriceMovePct, profit, invested } = follow;
  if (!lossLimitThb && !budgetThb && !maxPriceMovePct) return null;

  return (
    <Card>
      {lossLimitThb !== null && (
        <Meter
          label={t('follow.lossLimitThb')}
          used={Math.max(0, -profit)}
          limit={lossLimitThb}
          tone="down"
        />
      )}
      {lossLimitThb !== null && follow.sellOnLossLimit && (
        <KeyValue label={t('follow.sellOnLossLimit')} value={t('follow.on')} />
      )}
      {budgetThb !== null && (
        <Meter label={t('follow.budgetThb')} used={invested} limit={budgetThb} tone="teal" />
      )}
      {maxPriceMovePct !== null && (
        <KeyValue label={t('follow.maxPriceMovePct')} value={format.percent(maxPriceMovePct)} />
      )}
    </Card>
  );
}

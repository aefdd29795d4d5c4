import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import ProgressBar from '../ui/ProgressBar';
import SectionTitle from '../ui/SectionTitle';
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

/** The protections that are set, and how much room each has left. */
export default function FollowProtections({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lossLimitThb, budgetThb, maxPriceMovePct, keepOwnShares, profit, invested } = follow;
  if (!lossLimitThb && !budgetThb && !maxPriceMovePct && !keepOwnShares) return null;
  const on = (name) => <KeyValue label={t(`follow.${name}`)} value={t('follow.on')} />;

  return (
    <>
      <SectionTitle title={t('follow.protections')} />
      <Card>
        {lossLimitThb !== null && (
          <Meter
            label={t('follow.lossLimitThb')}
            used={Math.max(0, -profit)}
            limit={lossLimitThb}
            tone="down"
          />
        )}
        {lossLimitThb !== null && follow.sellOnLossLimit && on('sellOnLossLimit')}
        {budgetThb !== null && (
          <Meter label={t('follow.budgetThb')} used={invested} limit={budgetThb} tone="teal" />
        )}
        {maxPriceMovePct !== null && (
          <KeyValue label={t('follow.maxPriceMovePct')} value={format.percent(maxPriceMovePct)} />
        )}
        {keepOwnShares && on('keepOwnShares')}
      </Card>
    </>
  );
}

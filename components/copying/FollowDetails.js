import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toneOf } from '../../styles/theme';
import KeyValue from '../ui/KeyValue';
import Folded from './Folded';

export default function FollowDetails({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const line = (name, value, more) => (
    <KeyValue label={t(`follows.${name}`)} value={value} {...more} />
  );
  const result = (name) =>
    line(name, format.signedBaht(follow[name]), { tone: toneOf(follow[name]) });
  const gap = follow.averageGapPct;
  const gapText = t(`follows.gap${['Better', 'None', 'Worse'][Math.sign(gap) + 1]}`, {
    gap: format.percent(Math.abs(gap)),
  });

  return (
    <Folded icon="text-box-outline" title={t('follows.details')}>
      {result('realizedPnl')}
      {result('unrealizedPnl')}
      {result('dividends')}
      {line('fees', format.baht(follow.fees))}
      {line('copies', format.number(follow.copies))}
      {gap !== null && line('gap', gapText, { hint: t('follows.gapHint') })}
      <KeyValue
        label={t('follow.keepOwnShares')}
        value={t(follow.keepOwnShares ? 'follow.on' : 'follow.off')}
      />
      {line('since', format.date(follow.createdAt))}
    </Folded>
  );
}

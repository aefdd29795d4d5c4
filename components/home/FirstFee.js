import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useInPractice from '../../hooks/useInPractice';
import usePreference from '../../hooks/usePreference';
import { toBaht, toSatang } from '../../rules/money';
import { feeStoryOf } from '../../rules/ticket/feeStory';
import { useGetOrdersQuery } from '../../store/ordersApi';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

const NEWEST_FILL = { status: 'filled', limit: 1 };

function FeeCard({ onRead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const order = useGetOrdersQuery(NEWEST_FILL).data?.items[0];
  if (order?.side !== 'buy') return null;

  const { feePct, breakEven, isMinimum } = feeStoryOf(order.qty, toSatang(order.fillPrice));
  const figures = {
    symbol: order.symbol,
    percent: format.percent(feePct),
    price: format.baht(toBaht(breakEven)),
  };
  return (
    <Card testID="first-fee">
      <AppText variant="strong">{t('home.fee.title', { fee: format.baht(order.fee) })}</AppText>
      <AppText variant="caption" tone="muted">
        {t(isMinimum ? 'home.fee.minimum' : 'home.fee.rate', figures)}{' '}
        {t('home.fee.breakEven', figures)}
      </AppText>
      <Button small variant="secondary" title={t('common.gotIt')} onPress={onRead} />
    </Card>
  );
}

/** After the first real fill: why the position starts at a loss. */
export default function FirstFee({ portfolio }) {
  const [isRead, setIsRead] = usePreference('firstFeeRead');
  const isDue = !useInPractice() && !isRead && portfolio?.fills === 1;
  return isDue ? <FeeCard onRead={() => setIsRead(true)} /> : null;
}

import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { headlineOf, kindNameOf } from '../orders/orderText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Strip from './Strip';

function outcomeOf(order, t, format) {
  const { status, exit, fillPrice, realizedPnl } = order;
  const outcome = t(
    `practice.fired.${status === 'filled' || status === 'open' ? status : 'failed'}`,
    {
      kind: exit ? t(`trading.exit.${exit}`) : kindNameOf(order, t),
      order: headlineOf(order, t, format),
      price: format.baht(fillPrice),
    },
  );
  return realizedPnl == null ? outcome : `${outcome} (${format.signedBaht(realizedPnl)})`;
}

/** Says why the room stopped by itself: one of the user's orders, or the news that they skipped to. */
export default function PausedFor({ stop: { order, headline }, onGoOn }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Strip
      icon={headline ? 'newspaper-variant-outline' : 'lightning-bolt'}
      testID="paused-for"
      action={<Button small title={t('practice.goOn')} onPress={onGoOn} />}
    >
      <AppText variant="tiny" tone="gold">
        {t(headline ? 'practice.pausedForNews' : 'practice.pausedForOrder')}
      </AppText>
      <AppText variant="label">{headline ?? outcomeOf(order, t, format)}</AppText>
    </Strip>
  );
}

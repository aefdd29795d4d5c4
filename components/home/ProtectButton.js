import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { toBaht, toSatang } from '../../rules/money';
import { usualStopFor } from '../../rules/ticket/prices';
import { usePlaceOrderMutation } from '../../store/ordersApi';
import Spot from '../practice/Spot';
import Button from '../ui/Button';

/** One tap puts a stop-loss, at the price on the button, under the shares that have none. */
export default function ProtectButton({ position: { symbol, qty, protectedQty, last }, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [placeOrder, { isLoading, isSuccess }] = usePlaceOrderMutation();
  // Stays set after success: until the portfolio shows the new stop, another tap would add a second.
  const isTaken = useRef(false);
  const stopLoss = toBaht(usualStopFor(toSatang(last)));

  async function protect() {
    if (isTaken.current) return;
    isTaken.current = true;
    const exit = { side: 'sell', type: 'conditional', stopLoss, untilSold: true };
    const { data, error } = await placeOrder({
      terms: { ...exit, symbol, qty: qty - protectedQty },
    });
    isTaken.current = !error;
    if (error) toast(error.message, 'down');
    else {
      const figures = { symbol, qty: format.number(data.qty), price: format.baht(data.stopLoss) };
      toast(t('home.protected', figures));
    }
  }

  return (
    <Spot name={`protect-${symbol}`}>
      <Button
        small
        needsNetwork
        variant="secondary"
        testID={`protect-${symbol}`}
        title={t('home.protect', { price: format.price(stopLoss) })}
        label={t('home.protectOf', { symbol, price: format.price(stopLoss) })}
        loading={isLoading || isSuccess}
        style={style}
        onPress={protect}
      />
    </Spot>
  );
}

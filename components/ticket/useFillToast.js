import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { whenFilled } from '../../store/whenFilled';

/** A market order fills after the ticket has closed, and raises no notice. This tells how it went. */
export default function useFillToast(portfolio) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const dispatch = useDispatch();
  const [fillsBefore] = useState(portfolio.fills);

  function tell({ side, qty, symbol, fillPrice, fee, realizedPnl }) {
    const text = t(`ticket.filled.${side}`, {
      symbol,
      qty: format.number(qty),
      price: format.baht(fillPrice),
      fee: format.baht(fee),
      profit: format.signedBaht(realizedPnl),
    });
    toast(text, realizedPnl < 0 ? 'down' : 'up');
  }

  return (order) => dispatch(whenFilled(order.id, fillsBefore, tell));
}

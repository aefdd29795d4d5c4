// Orders in words. Everything here takes the API's form, `t` and the formats of useFormat.

import { hasExitPrices, isExit, isTrailing } from '../../rules/orders/conditions';

export const STATUS_TONES = {
  waiting: 'gold',
  open: 'teal',
  filled: 'up',
  cancelled: 'dim',
  rejected: 'down',
  expired: 'dim',
};

export const sideTone = (side) => (side === 'buy' ? 'up' : 'down');

/** "Buy 100 PTT". */
export const headlineOf = ({ side, qty, symbol }, t, format) =>
  t(`orders.headline.${side}`, { qty: format.number(qty), symbol });

export function kindOf(order) {
  if (isTrailing(order)) return 'trail';
  if (!isExit(order)) return order.type;
  if (order.takeProfit == null) return 'stopLoss';
  return order.stopLoss == null ? 'takeProfit' : 'pair';
}

function exitClause({ stopLoss, takeProfit }, t, format) {
  const kind = kindOf({ side: 'sell', stopLoss, takeProfit });
  return t(`orders.when.${kind}`, { stop: format.baht(stopLoss), target: format.baht(takeProfit) });
}

function conditionClause({ condPriceOp, condPrice, condVolumeMin, condJoin }, t, format) {
  const price = t(`orders.when.${condPriceOp}`, { price: format.baht(condPrice) });
  const volume = t('orders.when.volume', { volume: format.number(condVolumeMin) });
  if (condVolumeMin == null) return price;
  return condPrice == null ? volume : t(`orders.when.${condJoin}`, { price, volume });
}

function triggerClause(order, t, format) {
  if (isTrailing(order)) return t('orders.when.trail', { percent: order.trailPct });
  return (isExit(order) ? exitClause : conditionClause)(order, t, format);
}

/** The whole order as one plain sentence. */
export function sentenceOf(order, t, format) {
  const kind = order.type === 'limit' ? `limit_${order.side}` : order.type;
  const main = t(`orders.sentence.${kind}`, {
    order: headlineOf(order, t, format),
    price: format.baht(order.limitPrice),
    when: order.type === 'conditional' ? triggerClause(order, t, format) : '',
  });
  return order.side === 'buy' && hasExitPrices(order)
    ? t('orders.sentence.attached', { main, when: exitClause(order, t, format) })
    : t('orders.sentence.plain', { main });
}

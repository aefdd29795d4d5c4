// Orders in words. Everything here takes the API's form, `t` and the formats of useFormat.

import { isUnfilled } from '../../rules/orders/conditions';
import { exitKindOf, kindOf } from '../../rules/orders/kinds';

export const sideTone = (side) => (side === 'buy' ? 'up' : 'down');

/** "Buy 100 PTT". An exit names what it would really sell, which may be less than it was set for. */
export function headlineOf(order, t, format) {
  const qty = (isUnfilled(order) && order.coveredQty) || order.qty;
  return t(`orders.headline.${order.side}`, { qty: format.number(qty), symbol: order.symbol });
}

/** A bracket with one of its two prices goes by that one's name. */
function legsOf({ stopLoss, takeProfit }) {
  if (takeProfit == null) return 'stopLoss';
  return stopLoss == null ? 'takeProfit' : 'bracket';
}

export const kindNameOf = (order, t) =>
  t(`orders.kinds.${kindOf(order) === 'bracket' ? legsOf(order) : kindOf(order)}`);

export const sourceOf = ({ source, sourceName }, t) =>
  [t(`orders.sources.${source}`), sourceName].filter(Boolean).join(': ');

export const lifeOf = ({ expiresAt }, t, format) =>
  expiresAt
    ? t('orders.until', { day: format.day(expiresAt), time: format.time(expiresAt) })
    : t('orders.untilSold');

export function conditionClause({ condPriceOp, condPrice, condVolumeMin, condJoin }, t, format) {
  const price = condPrice && t(`orders.when.${condPriceOp}`, { price: format.baht(condPrice) });
  const volume = t('orders.when.volume', { volume: format.number(condVolumeMin) });
  if (condVolumeMin == null) return price;
  return condPrice == null ? volume : t(`orders.when.${condJoin}`, { price, volume });
}

const exitClause = (order, t, format) =>
  t(`orders.when.${exitKindOf(order) === 'trailing' ? 'trailing' : legsOf(order)}`, {
    percent: order.trailPct,
    stop: format.baht(order.stopLoss),
    target: format.baht(order.takeProfit),
  });

const WORDING = {
  market: { sentence: 'atMarket' },
  promised: { sentence: 'atMarket' },
  limit: { sentence: 'atLimit' },
  conditional: { sentence: 'when', when: conditionClause },
  stopLimit: { sentence: 'whenAtLimit', when: conditionClause },
  bracket: { sentence: 'when', when: exitClause },
  trailing: { sentence: 'when', when: exitClause },
};

/** The whole order as one plain sentence. */
export function sentenceOf(order, t, format) {
  const { sentence, when } = WORDING[kindOf(order)];
  const main = t(`orders.sentence.${sentence}`, {
    order: headlineOf(order, t, format),
    limit: t(`orders.limit.${order.side}`, { price: format.baht(order.limitPrice) }),
    when: when?.(order, t, format),
  });
  return order.side === 'buy' && exitKindOf(order)
    ? t('orders.sentence.attached', { main, when: exitClause(order, t, format) })
    : t('orders.sentence.plain', { main });
}

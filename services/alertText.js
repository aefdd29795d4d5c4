/** "Anan bought 1,000 PTT at ฿35.00". */
export const alertHeadline = ({ masterName, side, qty, symbol, price }, t, format) =>
  t(`alerts.headline.${side}`, {
    masterName,
    symbol,
    qty: format.number(qty),
    price: format.baht(price),
  });

export const pendingHeadline = ({ masterName, side, symbol }, t) =>
  t(`alerts.pendingHeadline.${side}`, { masterName, symbol });

/** What became of the order that copied an alert: {text, tone, icon}. */
export function copyOutcome({ copy, side }, t, format) {
  const figures = { qty: format.number(copy.qty), price: format.baht(copy.fillPrice) };
  if (copy.status === 'filled') {
    return { text: t(`alerts.copyFilled.${side}`, figures), tone: 'up', icon: 'check-circle' };
  }
  return copy.reason
    ? { text: t('alerts.copyFailed', { reason: copy.reason }), tone: 'down', icon: 'close-circle' }
    : { text: t('alerts.copyPlaced', figures), tone: 'teal', icon: 'timer-sand' };
}

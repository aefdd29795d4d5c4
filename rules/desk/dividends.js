// A dividend belongs to whoever held the share before its tick. No holding can change before its
// portfolio is on a desk, and a desk pays first. So what is held when a dividend is paid is what was
// held before that tick, however late the payment, and `paidThrough` keeps it from being paid twice.
//
//   payouts  [{symbol, perShare, tickSeq, at}]: dividends that some holder may still be owed

import { bahtText, countText } from '../money.js';
import { creditMaster, notify, recordCash } from './journal.js';
import { keepInOrigin } from './origins.js';
import { originOf, positionOf } from './portfolio.js';
import { countEarned } from './positions.js';

const owedTo = (portfolio, payouts) =>
  (payouts ?? []).filter(
    ({ symbol, tickSeq }) => positionOf(portfolio, symbol)?.paidThrough < tickSeq,
  );

function credit(portfolio, { symbol, perShare, tickSeq }) {
  const position = positionOf(portfolio, symbol);
  position.paidThrough = Math.max(position.paidThrough, tickSeq);
  portfolio.cash += position.qty * perShare;
  portfolio.stats.dividends += position.qty * perShare;
  countEarned(portfolio.stats, symbol, position.qty * perShare);
  for (const lot of position.lots) {
    const origin = originOf(portfolio, lot.origin);
    origin.dividends += lot.qty * perShare;
    keepInOrigin(origin, lot.qty * perShare);
  }
}

function pay(desk, portfolio, payout) {
  const { symbol, perShare, tickSeq, at } = payout;
  const { qty, lots } = positionOf(portfolio, symbol);
  const amount = qty * perShare;
  credit(desk.touch(portfolio._id), payout);
  recordCash(desk, portfolio, { kind: 'dividend', amount, symbol, qty, perShare, tickSeq, at });
  for (const lot of lots) {
    creditMaster(desk, originOf(portfolio, lot.origin), { cash: lot.qty * perShare });
  }
  notify(desk, portfolio._id, 'dividendPaid', {
    symbol,
    qty: countText(qty),
    perShare: bahtText(perShare),
    amount: bahtText(amount),
  });
}

/** Pays every portfolio on the desk what it is still owed. */
export function payDividends(desk, payouts) {
  for (const portfolio of desk.portfolios) {
    for (const payout of owedTo(portfolio, payouts)) pay(desk, portfolio, payout);
  }
}

/** For a reader: the portfolio as it will be once paid. The given one is left alone. */
export function withDividends(portfolio, payouts) {
  const owed = portfolio ? owedTo(portfolio, payouts) : [];
  if (owed.length === 0) return portfolio;
  const paid = {
    ...portfolio,
    positions: portfolio.positions.map((position) => ({ ...position })),
    origins: portfolio.origins.map((origin) => ({ ...origin })),
    stats: { ...portfolio.stats, earned: { ...portfolio.stats.earned } },
  };
  for (const payout of owed) credit(paid, payout);
  return paid;
}

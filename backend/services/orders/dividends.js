// Every change to a portfolio pays its dividends first, and every reader counts those still owed
// (rules/desk/dividends.js). So the sweep that pays everyone else can take its time.

import { dividendView } from '../../../rules/views/orders.js';
import { CashRecord } from '../../models/CashRecord.js';
import { Portfolio } from '../../models/Portfolio.js';
import { changeInBatches } from '../ledger/batches.js';
import { requirePaidPortfolio } from '../ledger/portfolios.js';
import { findPage } from '../paging.js';

export const DIVIDEND_QUEUE = 'dividends';
const HOLDERS_PER_READ = 1000;

export const dividendTasks = ({ dividends, at }) =>
  dividends.length > 0
    ? [{ kind: 'dividends', queue: DIVIDEND_QUEUE, payload: { dividends, at } }]
    : [];

/** Pays whoever is still owed a tick's dividends. Run again after a crash, it finds only the rest. */
export async function sweepDividends(ctx, { tickSeq, payload: { dividends, at } }) {
  const payouts = dividends.map((dividend) => ({ ...dividend, tickSeq, at }));
  const symbols = dividends.map(({ symbol }) => symbol);
  const positions = { $elemMatch: { symbol: { $in: symbols }, paidThrough: { $lt: tickSeq } } };
  for (let afterId = ''; afterId !== undefined;) {
    await ctx.engine.giveWay();
    const holders = await Portfolio.collection
      .find({ _id: { $gt: afterId }, positions }, { projection: { _id: 1 } })
      .sort({ _id: 1 })
      .limit(HOLDERS_PER_READ)
      .toArray();
    await changeInBatches(
      ctx.ledger,
      holders,
      ({ _id }) => _id,
      (desk) => desk.payDividends(payouts),
    );
    afterId = holders[HOLDERS_PER_READ - 1]?._id;
  }
}

export async function listDividends(ctx, portfolioId, { symbol, ...page }) {
  await requirePaidPortfolio(ctx, portfolioId);
  const filter = { portfolioId, kind: 'dividend', ...(symbol && { symbol }) };
  return findPage(CashRecord, filter, page, { sort: { seq: -1 }, view: dividendView });
}

import { sumOf } from '../lists.js';
import { toBaht, toSatang } from '../money.js';

/** A follow as the API gives it, with all that depends on prices worked out at these, in satang. */
export function followAt(view, prices) {
  const holdings = view.holdings.map((holding) => {
    const last = prices[holding.symbol];
    const value = holding.qty * last;
    const cost = toSatang(holding.value) - toSatang(holding.unrealizedPnl);
    return {
      ...holding,
      last: toBaht(last),
      value: toBaht(value),
      unrealizedPnl: toBaht(value - cost),
    };
  });
  const total = (...amounts) => toBaht(sumOf(amounts.flat(), toSatang));
  const ofHoldings = (field) => holdings.map((holding) => holding[field]);

  const { cash, cashOwed, basis } = view;
  const unrealizedPnl = total(ofHoldings('unrealizedPnl'));
  const profit = total(view.realizedPnl, view.dividends, unrealizedPnl);
  const returnPct = basis.returnPct + basis.pctPerBaht * (profit - basis.profit);
  return {
    ...view,
    holdings,
    unrealizedPnl,
    profit,
    value: cash === null ? null : Math.max(0, total(cash, -cashOwed, ofHoldings('value'))),
    returnPct: Math.max(-100, Math.round(100 * returnPct) / 100) + 0,
  };
}

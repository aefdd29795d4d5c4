import { bangkok } from '../calendar.js';
import { orderTotals } from '../fees.js';
import { toBaht } from '../money.js';
import { tradeView } from './orders.js';

/** For csv-stringify. */
export const CSV_OPTIONS = {
  // Without the byte order mark, Excel reads Thai in the machine's own code page.
  bom: true,
  header: true,
  columns: [
    ...['at', 'bangkokTime', 'symbol', 'side', 'qty', 'price', 'gross', 'fee', 'net'],
    ...['realizedPnl', 'exit', 'source', 'strategy', 'note', 'orderId'],
  ],
  record_delimiter: 'windows',
  escape_formulas: true,
  // A loss begins with a minus sign too, and must stay a number.
  cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
};

export function tradeRow(trade) {
  const { gross, net } = orderTotals(trade.side, trade.qty, trade.price);
  return {
    ...tradeView(trade),
    at: trade.at.toISOString(),
    bangkokTime: bangkok(trade.at).format('YYYY-MM-DD HH:mm:ss'),
    gross: toBaht(gross),
    net: toBaht(net),
    strategy: trade.sourceName,
  };
}

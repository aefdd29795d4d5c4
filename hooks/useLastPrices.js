import { QUOTE_POLL_MS, useGetQuotesQuery } from '../store/marketApi';
import useLiveQuery from './useLiveQuery';

/** Returns `lastOf(symbol)`. Prices are polled only while something on the screen is `wanted`. */
export default function useLastPrices(wanted) {
  const { data } = useLiveQuery(useGetQuotesQuery, undefined, QUOTE_POLL_MS, { skip: !wanted });
  return (symbol) => data?.items.find((quote) => quote.symbol === symbol)?.last;
}

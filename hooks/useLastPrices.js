import { useGetQuotesQuery } from '../store/marketApi';
import useLiveQuery from './useLiveQuery';

/** Returns `lastOf(symbol)`. Prices are followed only while something on the screen is `wanted`. */
export default function useLastPrices(wanted) {
  const { data } = useLiveQuery(useGetQuotesQuery, undefined, { skip: !wanted });
  return (symbol) => data?.items.find((quote) => quote.symbol === symbol)?.last;
}

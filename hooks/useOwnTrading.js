import { useGetFillsQuery } from '../store/marketApi';
import { useGetOrdersQuery } from '../store/ordersApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';
import useLiveQuery from './useLiveQuery';

/** The user's position, unfilled orders and recent fills in one share, kept up to date. */
export default function useOwnTrading(symbol) {
  const portfolioQuery = useLiveQuery(useGetPortfolioQuery);
  const ordersQuery = useLiveQuery(useGetOrdersQuery, { status: 'unfilled', symbol });
  const fillsQuery = useLiveQuery(useGetFillsQuery, symbol);
  const portfolio = portfolioQuery.data;

  const sinceReset = (fill) => fill.at >= portfolio?.resetAt;
  return {
    portfolio,
    position: portfolio?.positions.find((held) => held.symbol === symbol),
    orders: ordersQuery.data?.items ?? [],
    fills: fillsQuery.data?.items.filter(sinceReset) ?? [],
    refetch: () =>
      Promise.all([portfolioQuery, ordersQuery, fillsQuery].map((query) => query.refetch())),
  };
}

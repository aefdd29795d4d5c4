import { useEffect, useRef } from 'react';
import { useGetFillsQuery } from '../store/marketApi';
import { ORDER_POLL_MS, useGetOrdersQuery } from '../store/ordersApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';
import useLiveQuery from './useLiveQuery';

/** The user's position, unfilled orders and recent fills in one share, kept up to date. */
export default function useOwnTrading(symbol) {
  const portfolioQuery = useLiveQuery(useGetPortfolioQuery, undefined, ORDER_POLL_MS);
  const ordersQuery = useLiveQuery(
    useGetOrdersQuery,
    { status: 'unfilled', symbol },
    ORDER_POLL_MS,
  );
  const fillsQuery = useGetFillsQuery(symbol);
  const portfolio = portfolioQuery.data;

  // Fills need no poll of their own: the portfolio counts them.
  const { refetch: refetchFills } = fillsQuery;
  const fillCount = portfolio?.fills;
  const counted = useRef(fillCount);
  useEffect(() => {
    if (counted.current !== undefined && counted.current !== fillCount) refetchFills();
    counted.current = fillCount;
  }, [fillCount, refetchFills]);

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

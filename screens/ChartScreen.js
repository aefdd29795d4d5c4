import { StyleSheet, View } from 'react-native';
import ChartPanel from '../components/market/chart/ChartPanel';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import useNews from '../hooks/useNews';
import useOwnTrading from '../hooks/useOwnTrading';
import { normaliseSymbol } from '../rules/tickers';
import { useGetQuoteQuery } from '../store/marketApi';
import { spacing } from '../styles/theme';

export default function ChartScreen({ route }) {
  const format = useFormat();
  const symbol = normaliseSymbol(route.params.symbol);
  const query = useLiveQuery(useGetQuoteQuery, symbol);
  const news = useNews({ symbol, limit: 60 }, query.data?.market.newsCount).data?.items;
  const { position, orders, fills } = useOwnTrading(symbol);

  return (
    <Screen
      title={query.data ? `${symbol}  ${format.price(query.data.last)}` : symbol}
      scroll={false}
    >
      <View style={styles.page}>
        <QueryState query={query}>
          {(quote) => (
            <ChartPanel
              full
              firstRange={route.params.range}
              avgCost={position?.avgCost}
              {...{ quote, orders, fills, news }}
            />
          )}
        </QueryState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: spacing.xs } });

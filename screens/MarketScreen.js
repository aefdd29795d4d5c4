import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IndexCard from '../components/market/IndexCard';
import ListSummary from '../components/market/ListSummary';
import MarketFilters from '../components/market/MarketFilters';
import QuoteRow from '../components/market/QuoteRow';
import SectorSheet from '../components/market/SectorSheet';
import StaleBanner from '../components/market/StaleBanner';
import EmptyState from '../components/ui/EmptyState';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import useFormat from '../hooks/useFormat';
import useIsLive from '../hooks/useIsLive';
import useLiveQuery from '../hooks/useLiveQuery';
import useSteadyQuotes from '../hooks/useSteadyQuotes';
import useTouchHold from '../hooks/useTouchHold';
import { boundsOf, WHOLE_RANGE } from '../rules/market/filters';
import { useGetQuotesQuery, useGetSparklinesQuery, useGetWatchlistQuery } from '../store/marketApi';
import { spacing } from '../styles/theme';

const NONE = [];
const NO_FILTERS = { q: '', side: null, watched: false, sector: null, range: WHOLE_RANGE };

const isFiltered = (filters) =>
  Object.keys(NO_FILTERS).some((name) => String(filters[name]) !== String(NO_FILTERS[name]));

const sidePct = ({ bidVol, offerVol }, side) =>
  Math.round(((side === 'buy' ? bidVol : offerVol) * 100) / (bidVol + offerVol));

export default function MarketScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const quotes = useLiveQuery(useGetQuotesQuery, undefined);
  const sparklines = useLiveQuery(useGetSparklinesQuery, undefined);
  const watchlist = useGetWatchlistQuery();
  // Screens above this one keep the same quotes moving, and its rows need not follow unseen.
  const [board, setBoard] = useState(quotes.data);
  if (useIsLive() && board !== quotes.data) setBoard(quotes.data);
  const paths = sparklines.data ?? {};
  const watchedSymbols = watchlist.data?.symbols ?? NONE;

  const [filters, setFilters] = useState({ ...NO_FILTERS, sort: 'symbol' });
  const [pickingSector, setPickingSector] = useState(false);
  const change = useCallback((changes) => setFilters((old) => ({ ...old, ...changes })), []);
  const pickSector = useCallback(() => setPickingSector(true), []);
  const open = useCallback(
    (symbol) => navigation.navigate('TickerDetail', { symbol }),
    [navigation],
  );

  const symbols = filters.watched ? watchedSymbols : null;
  const criteria = useMemo(
    () => ({ ...filters, ...boundsOf(filters.range), symbols }),
    [filters, symbols],
  );
  const [held, touchHandlers] = useTouchHold();
  const { rows, outOfOrder, sortAgain } = useSteadyQuotes(board?.items ?? NONE, criteria, held);

  async function refresh() {
    await Promise.all([quotes, sparklines, watchlist].map((query) => query.refetch()));
    sortAgain();
  }

  const renderRow = ({ item: quote }) => (
    <QuoteRow
      symbol={quote.symbol}
      last={quote.last}
      prevClose={quote.prevClose}
      changePct={quote.changePct}
      volume={format.volume(quote.volume)}
      note={
        filters.side && t(`market.sidePct.${filters.side}`, { pct: sidePct(quote, filters.side) })
      }
      path={paths[quote.symbol]}
      watched={watchedSymbols.includes(quote.symbol)}
      onOpen={open}
    />
  );

  const header = board && (
    <>
      <IndexCard index={board.index} market={board.market} path={paths[board.index.symbol]} />
      <MarketFilters filters={filters} onChange={change} onPickSector={pickSector} />
      <ListSummary
        shown={rows.length}
        onSortAgain={outOfOrder ? sortAgain : null}
        onClear={isFiltered(filters) ? () => change(NO_FILTERS) : null}
      />
    </>
  );
  const [icon, emptyKey] =
    symbols?.length === 0 ? ['star-outline', 'market.noneWatched'] : ['magnify', 'market.noMatch'];

  return (
    <Screen scroll={false}>
      <StaleBanner market={board?.market} style={styles.banner} />
      <View style={styles.list} testID="market-list" {...touchHandlers}>
        <PagedList
          query={quotes}
          items={rows}
          keyExtractor={(quote) => quote.symbol}
          renderItem={renderRow}
          gap={3}
          header={header}
          empty={<EmptyState icon={icon} title={t(emptyKey)} text={t(`${emptyKey}Help`)} />}
          onRefresh={refresh}
        />
      </View>
      {board && (
        <SectorSheet
          visible={pickingSector}
          board={board}
          value={filters.sector}
          onClose={() => setPickingSector(false)}
          onChoose={(sector) => {
            change({ sector });
            setPickingSector(false);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.side, marginTop: spacing.sm },
  list: { flex: 1 },
});

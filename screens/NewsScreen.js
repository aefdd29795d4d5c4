import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EventRow from '../components/news/EventRow';
import NewsRow from '../components/news/NewsRow';
import Button from '../components/ui/Button';
import Chip from '../components/ui/Chip';
import EmptyState from '../components/ui/EmptyState';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import Segmented from '../components/ui/Segmented';
import Stack from '../components/ui/Stack';
import useLiveQuery from '../hooks/useLiveQuery';
import { normaliseSymbol, tickerOf } from '../rules/tickers';
import { useGetWatchlistQuery } from '../store/marketApi';
import { useGetCalendarQuery, useGetNewsPagesInfiniteQuery } from '../store/newsApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';
import { spacing } from '../styles/theme';

function Headlines({ symbols, onOpen }) {
  const { t, i18n } = useTranslation();
  const filter = { symbols: symbols?.join(), limit: 20, language: i18n.language };
  return (
    <PagedList
      query={useLiveQuery(useGetNewsPagesInfiniteQuery, filter)}
      renderItem={({ item }) => <NewsRow item={item} onOpen={onOpen} />}
      empty={
        <EmptyState
          icon="newspaper-variant-outline"
          title={t('news.none')}
          text={t('news.noneHelp')}
        />
      }
    />
  );
}

function Calendar({ symbols, onOpen }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetCalendarQuery, {});
  return (
    <PagedList
      query={query}
      items={itemsOf(query.data).filter(({ symbol }) => !symbols || symbols.includes(symbol))}
      keyExtractor={({ kind, symbol }) => kind + symbol}
      header={<SectionTitle title={t('news.dates')} hint={t('glossary.xd')} />}
      renderItem={({ item }) => <EventRow event={item} onOpen={onOpen} />}
    />
  );
}

const LISTS = { headlines: Headlines, calendar: Calendar };

/** The shares that the user holds or watches. */
function useMyShares() {
  const held = useGetPortfolioQuery().data?.positions.map(({ symbol }) => symbol) ?? [];
  const watched = useGetWatchlistQuery().data?.symbols ?? [];
  return [...new Set([...held, ...watched])].sort();
}

export default function NewsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const only = tickerOf(normaliseSymbol(String(route.params?.symbol)))?.symbol;
  const myShares = useMyShares();
  const [tab, setTab] = useState('headlines');
  const [mine, setMine] = useState(false);
  const open = useCallback((symbol) => navigation.push('TickerDetail', { symbol }), [navigation]);
  const symbols = (only && [only]) || (mine ? myShares : undefined);
  const List = LISTS[tab];

  return (
    <Screen scroll={false} title={only ? t('news.of', { symbol: only }) : t('news.title')}>
      <Stack gap={0} style={styles.controls}>
        <Segmented
          label={t('news.title')}
          options={Object.keys(LISTS).map((value) => ({ value, label: t(`news.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <Row between wrap gap={0}>
          {!only && (
            <Chip
              label={t('news.mine')}
              tone="gold"
              selected={mine}
              onPress={() => setMine(!mine)}
            />
          )}
          <Button
            small
            variant="ghost"
            title={t('realBroker.title')}
            style={styles.link}
            onPress={() => navigation.navigate('RealBroker')}
          />
        </Row>
      </Stack>
      {symbols?.length === 0 ? (
        <EmptyState icon="star-outline" title={t('news.noShares')} text={t('news.noSharesHelp')} />
      ) : (
        <List
          key={String(symbols)}
          symbols={symbols}

          onOpen={only ? undefined : open}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.side },
  link: { paddingHorizontal: 0 },
});

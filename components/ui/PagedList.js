import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import Loading from './Loading';
import QueryState from './QueryState';
import Refresher from './Refresher';
import Stack from './Stack';

const byId = (item) => item.id;
// A new first row should come into view, not push the list down unseen.
const NO_ANCHOR = { disabled: true };

/** The rows of a query: every page of an infinite one, or a plain one's `items`. */
export function itemsOf(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
}

export default function PagedList({
  query,
  items,
  header,
  footer,
  empty = null,
  gap = spacing.sm,
  keyExtractor = byId,
  onRefresh,
  ...props
}) {
  const data = query.error ? query.currentData : query.data;
  const rows = useMemo(() => items ?? itemsOf(data), [items, data]);
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      data={rows}
      keyExtractor={keyExtractor}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      refreshControl={<Refresher onRefresh={onRefresh ?? query.refetch} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={
        <Stack style={styles.footer}>
          {query.isFetchingNextPage && <Loading />}
          {footer}
        </Stack>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.side, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});

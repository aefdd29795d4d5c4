import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import DividendList from '../components/performance/DividendList';
import SaleList from '../components/performance/SaleList';
import Summary from '../components/performance/Summary';
import QueryState from '../components/ui/QueryState';
import Refresher from '../components/ui/Refresher';
import Screen from '../components/ui/Screen';
import Segmented from '../components/ui/Segmented';
import useLiveQuery from '../hooks/useLiveQuery';
import { useGetPerformanceQuery } from '../store/performanceApi';
import { spacing } from '../styles/theme';

const TABS = ['summary', 'sales', 'dividends'];

export default function PerformanceScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS.find((name) => name === route.params?.tab) ?? TABS[0]);
  const query = useLiveQuery(useGetPerformanceQuery);

  return (
    <Screen title={t('performance.title')} scroll={false}>
      <Segmented
        label={t('performance.title')}
        options={TABS.map((value) => ({ value, label: t(`performance.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'summary' && (
        <ScrollView
          contentContainerStyle={styles.summary}
          refreshControl={<Refresher onRefresh={query.refetch} />}
        >
          <QueryState query={query}>{(results) => <Summary results={results} />}</QueryState>
        </ScrollView>
      )}
      {tab === 'sales' && <SaleList since={query.data?.since} />}
      {tab === 'dividends' && <DividendList since={query.data?.since} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.xs, marginHorizontal: spacing.side },
  summary: {
    gap: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.side,
    paddingTop: spacing.sm,
  },
});

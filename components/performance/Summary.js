import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MonthlyReturns from '../masters/MonthlyReturns';
import PerformanceChart from '../masters/PerformanceChart';
import EmptyState from '../ui/EmptyState';
import ExportButton from './ExportButton';
import Findings from './Findings';
import Headline from './Headline';
import ProfitList from './ProfitList';
import Record from './Record';
import Sectors from './Sectors';

export default function Summary({ results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (results.fills === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('performance.empty')}
        text={t('performance.emptyText')}
        action={t('performance.openMarket')}
        onAction={() => navigation.navigate('Market')}
      />
    );
  }

  const sources = results.sources.map(({ source, name, ended, profit }) => ({
    name: name ?? t(`performance.unnamed.${source}`),
    caption: name && t(`performance.${ended ? 'endedSource' : 'source'}.${source}`),
    profit,
  }));
  const shares = results.bySymbol.map(({ symbol, profit }) => ({
    name: symbol,
    profit,
    onPress: () => navigation.navigate('TickerDetail', { symbol }),
  }));

  return (
    <>
      <Headline results={results} />
      <Findings findings={results.findings} />
      <PerformanceChart history={results.navHistory} at={results.at} />
      <Record results={results} />
      <ProfitList
        title={t('performance.bySource')}
        hint={t('performance.bySourceHint')}
        rows={sources}
      />
      <ProfitList
        title={t('performance.byShare')}
        hint={t('performance.byShareHint')}
        rows={shares}
      />
      <Sectors sectors={results.bySector} cashPct={results.cashPct} />
      <MonthlyReturns months={results.monthlyReturns} />
      <ExportButton />
    </>
  );
}
